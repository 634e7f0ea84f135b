import type { AlarmKind } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { Call112Button } from "@/components/Call112Button/Call112Button";
import { ListCard } from "@/components/Card/Card";
import { ListRow } from "@/components/ListRow/ListRow";
import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { AlarmMeetupRow } from "@/screens/meetups/AlarmMeetupRow";
import { spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AlarmHeader } from "./AlarmHeader";
import { AlarmPage } from "./AlarmPage";
import type { AlarmSummary } from "./describeAlarm";
import { HelplinesRow, TaxiRow } from "./HelpRows";
import { LocationPermissionBanner } from "./LocationPermissionBanner";
import { useOwnPhoneText } from "./useOwnPhoneText";

interface StatusLayoutProps extends AlarmSummary {
    kind: AlarmKind;
    message: string;
    /** Offers the hold button again. */
    canRepeat?: boolean;
    /** The control that ends the alarm. */
    endButton: ReactNode;
    children?: ReactNode;
}

/** The dark page of an alarm after its countdown. 112 and the phone's own SMS are in every state of it. */
export function StatusLayout({
    kind,
    title,
    message,
    isUrgent,
    canRepeat = false,
    endButton,
    children,
}: StatusLayoutProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const ownText = useOwnPhoneText(kind === "test");
    // Large text would push the urgent buttons out of view, so 112 stays in the footer and the message follows them.
    const hasLargeText = useHasLargeText();
    const is112InContent = isUrgent && !hasLargeText;
    const messageText = <Text color="textMuted">{message}</Text>;
    useAnnouncement(title);
    return (
        <AlarmPage
            header={<AlarmHeader kind={kind} />}
            disclaimer={t("alarm.notContacted")}
            actions={
                <>
                    {!is112InContent && <Call112Button />}
                    {!hasLargeText && endButton}
                </>
            }
        >
            <View style={styles.group}>
                <Text variant={hasLargeText ? "heading" : "title"}>
                    {title}
                </Text>
                {!hasLargeText && messageText}
            </View>
            {isUrgent && (
                <View style={styles.group}>
                    {is112InContent && <Call112Button />}
                    <Button
                        icon="sms"
                        label={ownText.label}
                        onPress={ownText.openDraft}
                    />
                </View>
            )}
            {hasLargeText && messageText}
            {children}
            {hasLargeText && endButton}
            {kind !== "timer" && <LocationPermissionBanner />}
            <AlarmMeetupRow />
            <ListCard>
                {!isUrgent && (
                    <ListRow
                        icon="sms"
                        title={ownText.label}
                        subtitle={t("alarm.ownText.hint")}
                        onPress={ownText.openDraft}
                    />
                )}
                <TaxiRow />
                <HelplinesRow />
                {canRepeat && (
                    <ListRow
                        icon="notifications-active"
                        title={t("alarm.status.repeat")}
                        onPress={() =>
                            navigation.navigate("Emergency", undefined, {
                                pop: true,
                            })
                        }
                    />
                )}
            </ListCard>
        </AlarmPage>
    );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
