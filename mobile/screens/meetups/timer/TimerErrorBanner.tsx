import { getErrorCode, getErrorMessage } from "@/api/errors";
import { Banner } from "@/components/Banner/Banner";
import { formatTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";

interface TimerErrorBannerProps {
    error: unknown;
    /** The deadline that still applies. Undefined when the request would have armed the timer. */
    deadline: string | undefined;
}

/** States what will happen at the deadline after a request that the server did not confirm. */
export function TimerErrorBanner({ error, deadline }: TimerErrorBannerProps) {
    const { t } = useTranslation();
    if (!error) {
        return null;
    }
    const consequence =
        deadline === undefined
            ? t("meetups.timer.notArmed")
            : t("meetups.timer.stillArmed", { time: formatTime(deadline) });
    return (
        <Banner
            tone="danger"
            title={
                getErrorCode(error) === "timer_fired" ? undefined : consequence
            }
            message={getErrorMessage(error, t)}
        />
    );
}
