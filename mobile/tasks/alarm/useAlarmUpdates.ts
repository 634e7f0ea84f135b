import { api, useGetAlarmQuery, useListOpenAlarmsQuery } from "@/api/generated";
import { useServerEvent } from "@/hooks/useServerEvent";
import { useTrustedFriends } from "@/screens/friends/useTrustedFriends";
import { selectIsSignedIn } from "@/store/accountSlice";
import { selectDeviceAlarm, selectHasUnsentAlarm } from "@/store/alarmSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useEffect, useRef } from "react";

/** Keeps friends and open alarms current, and opens each unacknowledged alert from a friend once. */
export function useAlarmUpdates(): void {
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const ownAlarm = useAppSelector(selectDeviceAlarm);
    const openedAlertIds = useRef(new Set<string>());

    useTrustedFriends();
    useGetAlarmQuery(
        isSignedIn && ownAlarm?.phase === "sent"
            ? { id: ownAlarm.id }
            : skipToken,
    );
    const { currentData } = useListOpenAlarmsQuery(undefined, {
        skip: !isSignedIn,
    });
    useServerEvent("alarm", () =>
        dispatch(api.util.invalidateTags(["Alarms", "Alerts"])),
    );
    useServerEvent("friend", () =>
        dispatch(api.util.invalidateTags(["Friends"])),
    );

    // A friend's alert must not cover the member's own Cancel and 112 buttons.
    const isOwnAlarmUnsent = useAppSelector(selectHasUnsentAlarm);
    const alertId = currentData?.received.find(
        ({ isAcknowledged }) => !isAcknowledged,
    )?.id;
    useEffect(() => {
        if (
            alertId &&
            !isOwnAlarmUnsent &&
            !openedAlertIds.current.has(alertId)
        ) {
            openedAlertIds.current.add(alertId);
            navigation.navigate("Alert", { alertId });
        }
    }, [navigation, alertId, isOwnAlarmUnsent]);
}
