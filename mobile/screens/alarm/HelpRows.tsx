import { ListRow } from "@/components/ListRow/ListRow";
import { useTranslation } from "@/localization/useTranslation";
import { useHelplines } from "@/screens/safety/useHelplines";
import { useNavigation } from "@react-navigation/native";

export function HelplinesRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const count = useHelplines().filter(({ isOpen }) => isOpen).length;
    return (
        <ListRow
            icon="support-agent"
            title={t("safety.helplines.title")}
            subtitle={t("alarm.rows.helplines", { count })}
            onPress={() => navigation.navigate("Helplines")}
        />
    );
}

export function TaxiRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ListRow
            icon="local-taxi"
            title={t("safety.taxi.title")}
            subtitle={t("alarm.rows.taxi")}
            onPress={() => navigation.navigate("Taxi")}
        />
    );
}
