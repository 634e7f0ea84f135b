import type { AlarmKind } from "@/api/generated";
import { Badge } from "@/components/Badge/Badge";
import { Button } from "@/components/Button/Button";
import { Call112Button } from "@/components/Call112Button/Call112Button";
import { ListCard } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { ListRow } from "@/components/ListRow/ListRow";
import { Page } from "@/components/Page/Page";
import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/localization/useTranslation";
import { AlarmMeetupRow } from "@/screens/meetups/AlarmMeetupRow";
import { spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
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
    useAnnouncement(title);
    return (
        <Page
            palette="dark"
            header={
                <Header
                    hasBackButton
                    leading={
                        kind !== "manual" && (
                            <Badge
                                tone="warning"
                                label={t(`alarm.kinds.${kind}`)}
                            />
                        )
                    }
                />
            }
            footer={
                <>
                    <Text variant="caption" color="textMuted" isCentered>
                        {t("alarm.notContacted")}
                    </Text>
                    {!isUrgent && <Call112Button />}
                    {endButton}
                </>
            }
        >
            <View style={styles.group}>
                <Text variant="title">{title}</Text>
                <Text color="textMuted">{message}</Text>
            </View>
            {isUrgent && (
                <View style={styles.group}>
                    <Call112Button />
                    <Button
                        icon="sms"
                        label={ownText.label}
                        onPress={ownText.openDraft}
                    />
                </View>
            )}
            {children}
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
        </Page>
    );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
