import { useGetMeQuery } from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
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
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";
import { formatReason } from "./reasons";

const safetyTools = [
    { name: "alarm", icon: "notifications-active", route: "Emergency" },
    { name: "friends", icon: "group", route: "TrustedFriends" },
    { name: "helplines", icon: "support-agent", route: "Helplines" },
    { name: "taxi", icon: "local-taxi", route: "Taxi" },
] as const;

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
            <View style={styles.text}>
                <Text variant="title">{t("moderation.banned.title")}</Text>
                <Text color="textMuted">{t("moderation.banned.message")}</Text>
            </View>
            <Banner
                tone="warning"
                icon="gavel"
                title={t("moderation.banned.reasonTitle")}
                message={formatReason(t, "banReasons", me.banReason)}
            />
            <SafetyTimerCard />
            <Card>
                <View style={styles.text}>
                    <Text variant="bodyStrong">
                        {t("moderation.banned.appealTitle")}
                    </Text>
                    <Text selectable color="textMuted">
                        {t("moderation.banned.appealMessage", { email })}
                    </Text>
                </View>
                <Button
                    variant="tonal"
                    icon="mail-outline"
                    label={t("moderation.banned.appeal")}
                    onPress={() => composeEmail(email)}
                />
            </Card>
            <Section title={t("moderation.banned.safetyTitle")}>
                <ListCard>
                    {safetyTools.map(({ name, icon, route }) => (
                        <ListRow
                            key={name}
                            icon={icon}
                            title={t(`moderation.banned.${name}`)}
                            onPress={() => navigation.navigate(route)}
                        />
                    ))}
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

const styles = StyleSheet.create({ text: { gap: spacing.sm } });
