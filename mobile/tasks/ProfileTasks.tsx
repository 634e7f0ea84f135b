import { api, useGetOwnProfileQuery } from "@/api/generated";
import { useServerEvent } from "@/hooks/useServerEvent";
import { useServices } from "@/services/ServicesContext";
import { selectAccountStage } from "@/store/accountSlice";
import { selectIsForeground, selectIsOnline } from "@/store/deviceSelectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectNextChange, selectQueuedChanges } from "@/store/profileSlice";
import { syncProfile } from "@/store/profileThunks";
import { useEffect, useRef } from "react";

const retryIntervalMs = 15_000;

/** Keeps the stored profile current and sends the queued changes. */
export function ProfileTasks() {
    const dispatch = useAppDispatch();
    const stage = useAppSelector(selectAccountStage);
    const isEnabled = stage === "profileSetup" || stage === "active";
    useGetOwnProfileQuery(undefined, { skip: !isEnabled });
    useServerEvent("account", () =>
        dispatch(api.util.invalidateTags(["Profile"])),
    );
    useProfileSync(isEnabled);
    usePhotoFileCleanup();
    return null;
}

function useProfileSync(isEnabled: boolean) {
    const dispatch = useAppDispatch();
    const nextChangeId = useAppSelector(selectNextChange)?.id;
    const isOnline = useAppSelector(selectIsOnline);
    const isForeground = useAppSelector(selectIsForeground);

    useEffect(() => {
        if (!isEnabled || !nextChangeId) {
            return;
        }
        void dispatch(syncProfile());
        const timer = setInterval(
            () => dispatch(syncProfile()),
            retryIntervalMs,
        );
        return () => clearInterval(timer);
    }, [dispatch, isEnabled, nextChangeId, isOnline, isForeground]);
}

/** Deletes a picked file once its upload has left the queue: accepted, removed, or cleared at sign-out. */
function usePhotoFileCleanup() {
    const { photos } = useServices();
    const queuedChanges = useAppSelector(selectQueuedChanges);
    const previousFileNames = useRef<string[]>([]);

    useEffect(() => {
        const fileNames = queuedChanges.flatMap((change) =>
            change.kind === "upload" ? [change.fileName] : [],
        );
        previousFileNames.current
            .filter((fileName) => !fileNames.includes(fileName))
            .forEach((fileName) => photos.deletePhoto(fileName));
        previousFileNames.current = fileNames;
    }, [photos, queuedChanges]);
}
