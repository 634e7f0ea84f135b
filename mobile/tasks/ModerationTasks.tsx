import { api, useListOwnReportsQuery } from "@/api/generated";
import { useToast } from "@/components/Toast/ToastProvider";
import { useServerEvent } from "@/hooks/useServerEvent";
import { useTranslation } from "@/localization/useTranslation";
import { MemberActionSheets } from "@/screens/moderation/MemberActionSheets";
import { selectAccountStage } from "@/store/accountSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useEffect } from "react";

export function ModerationTasks() {
    const isActive = useAppSelector(selectAccountStage) === "active";
    return (
        isActive && (
            <>
                <ReportOutcomeNotice />
                <MemberActionSheets />
            </>
        )
    );
}

/** Tells the reporter of a decision without push. A toast, because a sheet would cover the Emergency button. */
function ReportOutcomeNotice() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const unreadCount = useListOwnReportsQuery({}).currentData?.unreadCount;

    useServerEvent("account", () =>
        dispatch(api.util.invalidateTags(["Reports"])),
    );

    useEffect(() => {
        if (unreadCount) {
            showToast(t("moderation.ownReports.outcomeNotice"));
        }
    }, [unreadCount, showToast, t]);

    return null;
}
