import { useKeepAwake } from "@/hooks/useKeepAwake";
import { getRemainingCountdownMs } from "@/screens/alarm/countdown";
import { selectIsSignedIn } from "@/store/accountSlice";
import {
    alarmDelayed,
    countdownFinished,
    selectDeviceAlarm,
    selectHasUnsentAlarm,
    selectWithdrawnAlarmIds,
} from "@/store/alarmSlice";
import { sendQueuedAlarm, sendWithdrawal } from "@/store/alarmThunks";
import { selectIsForeground, selectIsOnline } from "@/store/deviceSelectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useEffect } from "react";
import { startRepeating } from "./startRepeating";

const responseTimeoutMs = 3000;
const retryDelayMs = 2000;

/** Takes the stored alarm from its countdown to the server's answer, whichever screen is open. */
export function useAlarmQueue(): void {
    const dispatch = useAppDispatch();
    const { id, phase, triggeredAt } = useAppSelector(selectDeviceAlarm) ?? {};
    const [withdrawnId] = useAppSelector(selectWithdrawnAlarmIds);
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const isForeground = useAppSelector(selectIsForeground);
    const isOnline = useAppSelector(selectIsOnline);
    const isDue = phase === "sending" || phase === "queued";

    useKeepAwake(useAppSelector(selectHasUnsentAlarm));

    useEffect(() => {
        if (phase !== "countdown" || triggeredAt === undefined) {
            return;
        }
        // Timers stop in the background, so the alarm must leave now.
        if (!isForeground) {
            dispatch(countdownFinished());
            return;
        }
        const timer = setTimeout(
            () => dispatch(countdownFinished()),
            getRemainingCountdownMs(triggeredAt, Date.now()),
        );
        return () => clearTimeout(timer);
    }, [dispatch, phase, triggeredAt, isForeground]);

    useEffect(() => {
        if (phase !== "sending" || !id) {
            return;
        }
        const timer = setTimeout(
            () => dispatch(alarmDelayed(id)),
            isSignedIn ? responseTimeoutMs : 0,
        );
        return () => clearTimeout(timer);
    }, [dispatch, id, phase, isSignedIn]);

    // A change of isOnline or isForeground starts an attempt without waiting for one that hangs.
    useEffect(() => {
        if (isDue && isSignedIn) {
            return startRepeating(
                () => dispatch(sendQueuedAlarm()),
                retryDelayMs,
            );
        }
    }, [dispatch, id, isDue, isSignedIn, isOnline, isForeground]);

    useEffect(() => {
        if (withdrawnId && isSignedIn) {
            return startRepeating(
                () => dispatch(sendWithdrawal(withdrawnId)),
                retryDelayMs,
            );
        }
    }, [dispatch, withdrawnId, isSignedIn, isOnline]);
}
