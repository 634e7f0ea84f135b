import {
    type Alert,
    type AlertMeetup,
    useAcknowledgeAlertMutation,
} from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { Card } from "@/components/Card/Card";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { IconTile } from "@/components/IconTile/IconTile";
import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { formatDayAndTime, formatTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";
import { describeLocation } from "./describeAlarm";
import { LocationCard } from "./LocationCard";

export function OpenAlertView({ alert }: { alert: Alert }) {
    const translation = useTranslation();
    const { t, locale } = translation;
    const [acknowledgeAlert, { isLoading, error }] =
        useAcknowledgeAlertMutation();
    const { kind, location, senderName: name } = alert;
    const title = t(`alarm.alert.titles.${kind}`, { name });
    const hasLargeText = useHasLargeText();
    useAnnouncement(title);
    return (
        <>
            <View style={styles.titleRow}>
                {!hasLargeText && (
                    <IconTile
                        icon={
                            kind === "timer" ? "timer" : "notifications-active"
                        }
                        size={56}
                        isDanger={kind !== "test"}
                    />
                )}
                <View style={styles.title}>
                    <Text variant="heading">{title}</Text>
                    <Text color="textMuted">
                        {t(`alarm.alert.summaries.${kind}`, {
                            time: formatDayAndTime(alert.triggeredAt, locale),
                        })}
                        {alert.isDelayed && ` ${t("alarm.alert.delayed")}`}
                    </Text>
                </View>
            </View>
            <ErrorBanner error={error} />
            {alert.acknowledgedAt ? (
                <Banner
                    icon="done-all"
                    message={t("alarm.alert.acknowledged", {
                        time: formatTime(alert.acknowledgedAt),
                    })}
                />
            ) : (
                <Button
                    icon="done-all"
                    label={t("alarm.alert.acknowledge")}
                    isLoading={isLoading}
                    onPress={() => acknowledgeAlert({ id: alert.id })}
                />
            )}
            <LocationCard
                location={location}
                caption={
                    location
                        ? t("alarm.alert.location", {
                              details: describeLocation(location, translation),
                          })
                        : t("alarm.alert.noLocation")
                }
            />
            <Card>
                <Text variant="section">{t("alarm.alert.stepsTitle")}</Text>
                <Text>{t("alarm.alert.steps", { name })}</Text>
            </Card>
            {alert.meetup && <MeetupCard {...alert.meetup} />}
        </>
    );
}

function MeetupCard({
    place,
    address,
    startsAt,
    partnerName,
    safeWord,
}: AlertMeetup) {
    const { t, locale } = useTranslation();
    const time = formatDayAndTime(startsAt, locale);
    return (
        <Card>
            <Text variant="section">{t("alarm.alert.meetupTitle")}</Text>
            <View>
                <Text variant="bodyStrong">{place}</Text>
                {address !== "" && <Text selectable>{address}</Text>}
                <Text color="textMuted">
                    {partnerName
                        ? t("alarm.alert.meetupPartner", {
                              time,
                              name: partnerName,
                          })
                        : time}
                </Text>
            </View>
            {safeWord !== "" && (
                <Banner
                    icon="storefront"
                    message={t("alarm.alert.safeWord", { safeWord })}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    titleRow: { flexDirection: "row", gap: spacing.md },
    title: { flex: 1, gap: spacing.xs },
});
