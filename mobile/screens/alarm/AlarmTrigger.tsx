import { Banner } from "@/components/Banner/Banner";
import { Text } from "@/components/Text/Text";
import { formatList } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { useTrustedFriends } from "@/screens/friends/useTrustedFriends";
import { selectIsSignedIn } from "@/store/accountSlice";
import { selectLocationPermission } from "@/store/alarmSlice";
import { useAppSelector } from "@/store/hooks";
import { useNavigation } from "@react-navigation/native";
import { HoldButton } from "./HoldButton";
import { useTriggerAlarm } from "./useTriggerAlarm";

/** The hold button, with whom it reaches. */
export function AlarmTrigger() {
    const { t, locale } = useTranslation();
    const navigation = useNavigation();
    const triggerAlarm = useTriggerAlarm();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const { reachableFriends, isLoaded } = useTrustedFriends();
    const names = formatList(
        reachableFriends.map(({ name }) => name),
        locale,
    );
    const permission = useAppSelector(selectLocationPermission) ?? "granted";
    const recipientsKey =
        permission === "granted"
            ? "alarm.hold.recipients"
            : "alarm.hold.recipientsWithoutLocation";
    const addAction = {
        label: t("alarm.hold.addFriend"),
        onPress: () => navigation.navigate("TrustedFriends"),
    };
    return (
        <>
            <HoldButton onComplete={() => triggerAlarm({ isTest: false })} />
            {isLoaded && reachableFriends.length === 0 ? (
                <Banner
                    tone="warning"
                    icon="person-off"
                    message={t("alarm.hold.noFriends")}
                    action={isSignedIn ? addAction : undefined}
                />
            ) : (
                <Text variant="label" isCentered>
                    {isLoaded
                        ? t(recipientsKey, { names })
                        : t("alarm.hold.unknownRecipients")}
                </Text>
            )}
        </>
    );
}
