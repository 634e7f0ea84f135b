import { Call112Button } from "@/components/Call112Button/Call112Button";
import { Card, ListCard } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { ListRow } from "@/components/ListRow/ListRow";
import { Page } from "@/components/Page/Page";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { AlarmTrigger } from "@/screens/alarm/AlarmTrigger";
import { HelplinesRow, TaxiRow } from "@/screens/alarm/HelpRows";
import { LocationPermissionBanner } from "@/screens/alarm/LocationPermissionBanner";
import { OpenAlarmBanners } from "@/screens/alarm/OpenAlarmBanners";
import { TestAlarmRow } from "@/screens/alarm/TestAlarmRow";
import { useOpenAlarms } from "@/screens/alarm/useOpenAlarms";
import { TrustedFriendsRow } from "@/screens/friends/TrustedFriendsRow";
import { useTrustedFriends } from "@/screens/friends/useTrustedFriends";
import { SafetyTimerCard } from "@/screens/meetups/SafetyTimerCard";
import { useNavigation } from "@react-navigation/native";

export function SafetyScreen() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { reachableFriends } = useTrustedFriends();
    const { ownAlarm } = useOpenAlarms();
    // At large text sizes, nothing precedes the hold button and 112 is in the footer, so neither needs a scroll.
    const hasLargeText = useHasLargeText();
    const callButton = <Call112Button variant="dangerOutline" />;
    return (
        <Page
            header={
                <Header title={t("common.tabs.safety")} hasEmergencyButton />
            }
            footer={hasLargeText && callButton}
        >
            {!hasLargeText && <OpenAlarmBanners />}
            <Card>
                <AlarmTrigger />
                {!hasLargeText && callButton}
                <Text variant="caption" color="textMuted" isCentered>
                    {t("alarm.disclaimer")}
                </Text>
            </Card>
            {hasLargeText && <OpenAlarmBanners />}
            <LocationPermissionBanner />
            <SafetyTimerCard />
            <ListCard>
                <TrustedFriendsRow />
                <HelplinesRow />
                <TaxiRow />
                <ListRow
                    icon="history"
                    title={t("safety.timeline.title")}
                    subtitle={t("alarm.rows.timeline")}
                    onPress={() => navigation.navigate("Timeline")}
                />
                {reachableFriends.length > 0 && !ownAlarm && <TestAlarmRow />}
            </ListCard>
        </Page>
    );
}
