import { IconButton } from "@/components/IconButton/IconButton";
import { useTranslation } from "@/localization/useTranslation";
import { useNavigation } from "@react-navigation/native";

/** Opens Settings from a stage that has no tabs. */
export function SettingsButton() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <IconButton
            icon="settings"
            color="textMuted"
            label={t("account.settings.title")}
            onPress={() => navigation.navigate("Settings")}
        />
    );
}
