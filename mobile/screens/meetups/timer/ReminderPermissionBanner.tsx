import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { usePermission } from "../usePermission";

/** Asks for the notification permission when it mounts, and warns if the timer's reminder cannot appear. */
export function ReminderPermissionBanner() {
    const { t } = useTranslation();
    const { push, links } = useServices();
    const { permission } = usePermission(push);
    const isDenied = permission !== undefined && permission !== "granted";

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
