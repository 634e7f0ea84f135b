import { Button } from "@/components/Button/Button";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { StateView } from "@/components/StateView/StateView";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { SettingsButton } from "../settings/SettingsButton";

export function UnderageScreen({ navigation }: ScreenProps<"Underage">) {
    const { t } = useTranslation();
    return (
        <Page header={<Header trailing={<SettingsButton />} />}>
            <StateView
                icon="18-up-rating"
                title={t("account.underage.title")}
                message={t("account.underage.message")}
            >
                <Button
                    label={t("account.needHelp")}
                    onPress={() => navigation.navigate("HelpNow")}
                />
                <Button
                    variant="secondary"
                    label={t("account.deletion.title")}
                    onPress={() => navigation.navigate("DeleteAccount")}
                />
            </StateView>
        </Page>
    );
}
