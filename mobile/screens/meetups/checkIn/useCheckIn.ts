import {
    type CheckIn,
    type Meetup,
    useGetMeetupQuery,
    useScanVenueCodeMutation,
} from "@/api/generated";
import type { MeetupRoutes } from "@/navigation/meetupRoutes";
import { useAppSelector } from "@/store/hooks";
import { selectOpenMeetups } from "@/store/meetupsSlice";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useRef, useState } from "react";

const pollingIntervalMs = 3000;

type CheckInPhase =
    "scanning" | "waiting" | "expired" | "complete" | "cancelled";

function getPhase(
    meetup: Meetup | undefined,
    attempt: CheckIn | undefined,
    dismissedAttemptId: string | undefined,
): CheckInPhase {
    if (attempt?.state === "complete") {
        return "complete";
    }
    if (meetup?.state === "cancelled") {
        return "cancelled";
    }
    return attempt?.isStartedByCaller && attempt.id !== dismissedAttemptId
        ? attempt.state
        : "scanning";
}

/** Follows a check-in through the member's own scans, `checkin.scan` events and polling. */
export function useCheckIn(params: MeetupRoutes["CheckIn"]) {
    const [scanCode, scan] = useScanVenueCodeMutation();
    const [dismissedAttemptId, setDismissedAttemptId] = useState<string>();
    const lastPayload = useRef<string>(undefined);
    const waitingMeetupId = useAppSelector(
        (state) =>
            selectOpenMeetups(state).find(
                ({ checkIn }) =>
                    checkIn?.state === "waiting" &&
                    checkIn.venueId === params.venueId,
            )?.id,
    );
    const [resumedMeetupId] = useState(params.meetupId ?? waitingMeetupId);
    const meetupId = scan.data?.meetupId ?? resumedMeetupId;
    const query = useGetMeetupQuery(meetupId ? { id: meetupId } : skipToken, {
        pollingInterval: pollingIntervalMs,
        skipPollingIfUnfocused: true,
    });

    const scannedAt = scan.fulfilledTimeStamp ?? 0;
    const loadedAt = query.fulfilledTimeStamp ?? 0;
    const attempt =
        scannedAt > loadedAt ? scan.data : query.currentData?.checkIn;
    const submitCode = (code: string) =>
        void scanCode({ checkInScan: { ...params, code } });

    return {
        phase: getPhase(query.currentData, attempt, dismissedAttemptId),
        meetup: query.currentData,
        venueId: params.venueId,
        attempt,
        /** In the phone's clock, whatever its offset from the server's. */
        expiresAt:
            Math.max(scannedAt, loadedAt) +
            (attempt?.remainingSeconds ?? 0) * 1000,
        isUpdateFailing: query.isError,
        error: scan.error,
        isSubmitting: scan.isLoading,
        submitCode,
        /** Sends each payload once, although the camera reports it in every frame. */
        submitPayload(payload: string) {
            if (payload !== lastPayload.current && !scan.isLoading) {
                lastPayload.current = payload;
                submitCode(payload);
            }
        },
        resumeScanning() {
            lastPayload.current = undefined;
            setDismissedAttemptId(
                attempt?.state === "expired" ? attempt.id : undefined,
            );
            if (scan.isError) {
                scan.reset();
            }
        },
    };
}

export type CheckInFlow = ReturnType<typeof useCheckIn>;
