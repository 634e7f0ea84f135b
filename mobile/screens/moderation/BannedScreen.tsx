import { useGetMeQuery } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { Card, ListCard } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { ListRow } from "@/components/ListRow/ListRow";
import { Page } from "@/components/Page/Page";
import { Section } from "@/components/Section/Section";
import { Text } from "@/components/Text/Text";
import { useComposeEmail } from "@/hooks/useComposeEmail";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { SafetyTimerCard } from "@/screens/meetups/SafetyTimerCard";
import { selectMe } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { formatReason } from "./reasons";

export function BannedScreen({ navigation }: ScreenProps<"Banned">) {
    const { t } = useTranslation();
    const composeEmail = useComposeEmail();
    const me = useAppSelector(selectMe);
    const { refetch } = useGetMeQuery(undefined, { skip: !me });
    if (!me) {
        return null;
    }
    const email = me.operatorEmail;
    return (
        <Page header={<Header hasEmergencyButton />} onRefresh={refetch}>
            <Text variant="title">{t("moderation.banned.title")}</Text>
            <Text color="textMuted">{t("moderation.banned.message")}</Text>
            <SafetyTimerCard />
            <Card>
                <ListRow
                    icon="gavel"
                    title={formatReason(t, "banReasons", me.banReason)}
                    subtitle={t("moderation.banned.reasonTitle")}
                />
                <Text variant="bodyStrong">
                    {t("moderation.banned.appealTitle")}
                </Text>
                <Text selectable color="textMuted">
                    {t("moderation.banned.appealMessage", { email })}
                </Text>
                <Button
                    variant="tonal"
                    icon="mail-outline"
                    label={t("moderation.banned.appeal")}
                    onPress={() => composeEmail(email)}
                />
            </Card>
            <Section title={t("moderation.banned.safetyTitle")}>
                <ListCard>
                    <ListRow
                        icon="notifications-active"
                        title={t("moderation.banned.alarm")}
                        onPress={() => navigation.navigate("Emergency")}
                    />
                    <ListRow
                        icon="group"
                        title={t("moderation.banned.friends")}
                        onPress={() => navigation.navigate("TrustedFriends")}
                    />
                    <ListRow
                        icon="support-agent"
                        title={t("moderation.banned.helplines")}
                        onPress={() => navigation.navigate("Helplines")}
                    />
                    <ListRow
                        icon="local-taxi"
                        title={t("moderation.banned.taxi")}
                        onPress={() => navigation.navigate("Taxi")}
                    />
                    <ListRow
                        icon="manage-accounts"
                        title={t("moderation.banned.settings")}
                        subtitle={t("moderation.banned.settingsHint")}
                        onPress={() => navigation.navigate("Settings")}
                    />
                </ListCard>
            </Section>
        </Page>
    );
}
