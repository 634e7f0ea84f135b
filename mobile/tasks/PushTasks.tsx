import { useTranslation } from "@/localization/useTranslation";
import { useNotificationRouting } from "@/navigation/useNotificationRouting";
import { useServices } from "@/services/ServicesContext";
import { selectIsForeground, selectIsOnline } from "@/store/deviceSelectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { syncPushToken } from "@/store/pushThunks";
import { useEffect } from "react";

/** Keeps the session's push token current, and opens the screen of a tapped notification. */
export function PushTasks() {
    const { push } = useServices();
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const token = useAppSelector((state) => state.token);
    const isForeground = useAppSelector(selectIsForeground);
    const isOnline = useAppSelector(selectIsOnline);
    useNotificationRouting();

    useEffect(() => {
        void push.configurePresentation({
            default: t("chat.push.defaultChannel"),
            alarm: t("chat.push.alarmChannel"),
        });
    }, [push, t]);

    // The member can change the permission in the system's settings while the app is in the background.
    useEffect(() => {
        if (token && isForeground) {
            void dispatch(syncPushToken());
        }
    }, [dispatch, token, isForeground, isOnline]);

    useEffect(
        () =>
            push.subscribeToTokenChanges(
                (device) => void dispatch(syncPushToken(device)),
            ),
        [dispatch, push],
    );

    return null;
}
