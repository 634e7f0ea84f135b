import { Call112Button } from "@/components/Call112Button/Call112Button";
import { ListCard } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { StateView } from "@/components/StateView/StateView";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { TrustedFriendsRow } from "@/screens/friends/TrustedFriendsRow";
import { AlarmMeetupRow } from "@/screens/meetups/AlarmMeetupRow";
import { selectAccountStage, selectMe } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";
import { AlarmTrigger } from "./AlarmTrigger";
import { HelplinesRow, TaxiRow } from "./HelpRows";
import { OpenAlarmBanners } from "./OpenAlarmBanners";

export function EmergencyScreen() {
    const { t } = useTranslation();
    // The stored account outlives an expired session, and so does the alarm.
    const hasAccount = useAppSelector(selectMe) !== null;
    const stage = useAppSelector(selectAccountStage);
    const lacksSafetyTab = stage !== "active" && stage !== "signedOut";
    return (
        <Page
            palette="dark"
            header={<Header title={t("common.emergency")} hasBackButton />}
            footer={
                <>
                    <Text variant="caption" color="textMuted" isCentered>
                        {t("alarm.disclaimer")}
                    </Text>
                    <Call112Button />
                </>
            }
        >
            <OpenAlarmBanners />
            {hasAccount ? (
                <View style={styles.trigger}>
                    <AlarmTrigger />
                </View>
            ) : (
                <StateView
                    icon="call"
                    title={t("alarm.signedOut.title")}
                    message={t("alarm.signedOut.message")}
                />
            )}
            <AlarmMeetupRow />
            <ListCard>
                <HelplinesRow />
                <TaxiRow />
                {lacksSafetyTab && <TrustedFriendsRow />}
            </ListCard>
        </Page>
    );
}

const styles = StyleSheet.create({
    trigger: { flexGrow: 1, justifyContent: "center", gap: spacing.lg },
});
