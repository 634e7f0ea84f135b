import {
    api,
    type Me,
    useGetMeQuery,
    useSetLocaleMutation,
} from "@/api/generated";
import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import {
    selectAccessRefusalCount,
    selectIsAccountDeleted,
    selectIsSignedIn,
    selectMe,
    trialEnded,
} from "@/store/accountSlice";
import { selectHasUnsentAlarm } from "@/store/alarmSlice";
import { selectIsForeground, selectIsOnline } from "@/store/deviceSelectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectLocale } from "@/store/preferencesSlice";
import { clearSession } from "@/store/sessionThunks";
import { useEffect, useRef } from "react";

/** setTimeout fires at once for a longer delay. */
const maxTimeoutMs = 2 ** 31 - 1;

/** Keeps the stored account current and the server's locale equal to the app's, and removes data that must not stay on the device. */
export function AccountTasks() {
    const me = useAppSelector(selectMe);
    const isSignedIn = useAppSelector(selectIsSignedIn);
    useDeletedAccountCleanup();
    useExportCleanup();
    return isSignedIn && me && <SignedInTasks me={me} />;
}

function SignedInTasks({ me }: { me: Me }) {
    useAccountRefresh();
    useTrialEnd(me);
    useAccessRefresh(me);
    useLocaleSync(me);
    return null;
}

/** Waits for a queued alarm to end, because its screen needs the stored friends for the phone's own SMS. */
function useDeletedAccountCleanup() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const isDeleted = useAppSelector(selectIsAccountDeleted);
    const hasUnsentAlarm = useAppSelector(selectHasUnsentAlarm);
    useEffect(() => {
        if (isDeleted && !hasUnsentAlarm) {
            void dispatch(clearSession());
            showToast(t("errors.account_deleted"));
        }
    }, [dispatch, hasUnsentAlarm, isDeleted, showToast, t]);
}

/** Deletes an export that outlived the previous process. */
function useExportCleanup() {
    const { fileShare } = useServices();
    useEffect(() => fileShare.deleteSharedFiles(), [fileShare]);
}

function useAccountRefresh() {
    const { refetch } = useGetMeQuery();
    const accessRefusalCount = useAppSelector(selectAccessRefusalCount);
    useEffect(() => {
        if (accessRefusalCount > 0) {
            void refetch();
        }
    }, [accessRefusalCount, refetch]);
}

/** Locks the tabs at the deadline, also offline. The next GET /me corrects a wrong device clock. */
function useTrialEnd({ idStatus, trialEndsAt }: Me) {
    const dispatch = useAppDispatch();
    // Timers pause in the background, so each return to the foreground sets a new one.
    const isForeground = useAppSelector(selectIsForeground);
    const isCountingDown = isForeground && idStatus !== "verified";
    useEffect(() => {
        const remainingMs = Date.parse(trialEndsAt) - Date.now();
        if (!isCountingDown || remainingMs > maxTimeoutMs) {
            return;
        }
        const timer = setTimeout(
            () => dispatch(trialEnded()),
            Math.max(remainingMs, 0),
        );
        return () => clearTimeout(timer);
    }, [dispatch, isCountingDown, trialEndsAt]);
}

/** Passing or losing the ID check changes what the member may see of others. */
function useAccessRefresh({ idStatus }: Me) {
    const dispatch = useAppDispatch();
    const isVerified = idStatus === "verified";
    const wasVerified = useRef(isVerified);
    useEffect(() => {
        if (wasVerified.current !== isVerified) {
            wasVerified.current = isVerified;
            dispatch(
                api.util.invalidateTags([
                    "Discover",
                    "Chats",
                    "Venues",
                    "Member",
                ]),
            );
        }
    }, [dispatch, isVerified]);
}

function useLocaleSync(me: Me) {
    const locale = useAppSelector(selectLocale);
    const isOnline = useAppSelector(selectIsOnline);
    const isForeground = useAppSelector(selectIsForeground);
    const [setLocale] = useSetLocaleMutation();
    useEffect(() => {
        if (locale !== me.locale && isOnline && isForeground) {
            void setLocale({ body: { locale } });
        }
    }, [locale, me.locale, isOnline, isForeground, setLocale]);
}
