import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { useEffect, useState } from "react";

/** Asks for the notification permission when it mounts, and warns if the timer's reminder cannot appear. */
export function ReminderPermissionBanner() {
    const { t } = useTranslation();
    const { reminders, links } = useServices();
    const [isDenied, setIsDenied] = useState(false);

    useEffect(() => {
        void reminders
            .requestPermission()
            .then((permission) => setIsDenied(permission !== "granted"));
    }, [reminders]);

    return (
        isDenied && (
            <Banner
                tone="warning"
                icon="notifications-off"
                message={t("meetups.timer.noReminder")}
                action={{
                    label: t("common.openSettings"),
                    onPress: () => void links.openSettings(),
                }}
            />
        )
    );
}
