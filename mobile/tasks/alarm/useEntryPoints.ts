import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { selectAccountStage } from "@/store/accountSlice";
import { selectHasUnsentAlarm } from "@/store/alarmSlice";
import { useAppSelector } from "@/store/hooks";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

const connectLinkPattern = /^isara:\/\/connect\/(\w+)/;

/** Opens the screen for a deep link, for the home-screen quick action, and for an alarm that a relaunch finds unsent. */
export function useEntryPoints(): void {
    const { links, quickActions } = useServices();
    const { t } = useTranslation();
    const navigation = useNavigation();
    const stage = useAppSelector(selectAccountStage);
    const hasUnsentAlarm = useAppSelector(selectHasUnsentAlarm);

    const openLink = useEffectEvent((url: string) => {
        const token = connectLinkPattern.exec(url)?.[1];
        if (token) {
            navigation.navigate("ConnectFriend", { token });
        } else if (
            url.startsWith("isara://verification") &&
            stage === "active"
        ) {
            navigation.navigate("Verification", undefined, { pop: true });
        }
    });
    useEffect(() => links.subscribe((url) => openLink(url)), [links]);

    useEffect(() => {
        quickActions.setEmergencyAction(t("common.emergency"));
    }, [quickActions, t]);

    useEffect(
        () =>
            quickActions.subscribe(() =>
                navigation.navigate("Emergency", undefined, { pop: true }),
            ),
        [quickActions, navigation],
    );

    useEffect(() => {
        if (hasUnsentAlarm) {
            navigation.navigate("AlarmStatus", undefined, { pop: true });
        }
    }, [navigation, hasUnsentAlarm]);
}
