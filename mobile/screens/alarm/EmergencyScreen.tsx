import { ListCard } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { StateView } from "@/components/StateView/StateView";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { TrustedFriendsRow } from "@/screens/friends/TrustedFriendsRow";
import { AlarmMeetupRow } from "@/screens/meetups/AlarmMeetupRow";
import { selectAccountStage, selectMe } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";
import { AlarmPage } from "./AlarmPage";
import { AlarmTrigger } from "./AlarmTrigger";
import { HelplinesRow, TaxiRow } from "./HelpRows";
import { LocationPermissionBanner } from "./LocationPermissionBanner";
import { OpenAlarmBanners } from "./OpenAlarmBanners";

export function EmergencyScreen() {
    const { t } = useTranslation();
    // The stored account outlives an expired session, and so does the alarm.
    const hasAccount = useAppSelector(selectMe) !== null;
    const stage = useAppSelector(selectAccountStage);
    const lacksSafetyTab = stage !== "active" && stage !== "signedOut";
    // At large text sizes, a banner above the hold button would push it out of view.
    const hasLargeText = useHasLargeText();
    return (
        <AlarmPage
            header={<Header title={t("common.emergency")} hasBackButton />}
            disclaimer={t("alarm.disclaimer")}
        >
            {!hasLargeText && <OpenAlarmBanners />}
            {hasAccount ? (
                <View style={styles.trigger}>
                    <AlarmTrigger />
                    <LocationPermissionBanner />
                </View>
            ) : (
                <StateView
                    icon="call"
                    title={t("alarm.signedOut.title")}
                    message={t("alarm.signedOut.message")}
                />
            )}
            {hasLargeText && <OpenAlarmBanners />}
            <AlarmMeetupRow />
            <ListCard>
                <HelplinesRow />
                <TaxiRow />
                {lacksSafetyTab && <TrustedFriendsRow />}
            </ListCard>
        </AlarmPage>
    );
}

const styles = StyleSheet.create({
    trigger: { flexGrow: 1, justifyContent: "center", gap: spacing.lg },
});
