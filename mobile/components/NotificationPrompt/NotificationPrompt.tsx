import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import type { PermissionResult } from "@/services/types";
import { selectIsForeground } from "@/store/deviceSelectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { syncPushToken } from "@/store/pushThunks";
import { useEffect, useState } from "react";

/** Asks for the notification permission where `message` can say why. Renders nothing once it is granted. */
export function NotificationPrompt({ message }: { message: string }) {
    const { push, links } = useServices();
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const isForeground = useAppSelector(selectIsForeground);
    const [permission, setPermission] = useState<PermissionResult>("granted");

    useEffect(() => {
        if (isForeground) {
            void push.getPermission().then(setPermission);
        }
    }, [push, isForeground]);

    async function requestPermission() {
        setPermission(await push.requestPermission());
        await dispatch(syncPushToken());
    }

    if (permission === "granted") {
        return null;
    }
    const action =
        permission === "blocked"
            ? {
                  label: t("common.openSettings"),
                  onPress: () => links.openSettings(),
              }
            : { label: t("chat.push.enable"), onPress: requestPermission };
    return (
        <Banner icon="notifications-none" message={message} action={action} />
    );
}
