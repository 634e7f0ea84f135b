import { api } from "@/api/generated";
import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { useAppDispatch } from "@/store/hooks";
import {
    memberBlocked,
    memberSheetOpened,
    type TargetMember,
} from "@/store/moderationSlice";
import { useMemo } from "react";

interface MemberActions {
    reportMember: (member: TargetMember) => void;
    blockMember: (member: TargetMember) => void;
}

/** One-tap Report and Block. ModerationTasks shows their results, so the calling component may unmount. */
export function useMemberActions(): MemberActions {
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const { t } = useTranslation();

    return useMemo(() => {
        async function sendReport(member: TargetMember) {
            const { data: report, error } = await dispatch(
                api.endpoints.createReport.initiate(
                    { body: { memberId: member.id } },
                    { track: false },
                ),
            );
            dispatch(
                memberSheetOpened(
                    report
                        ? { kind: "reportSent", member, report }
                        : { kind: "reportFailed", member, error },
                ),
            );
        }

        async function sendBlock(member: TargetMember) {
            const { error } = await dispatch(
                api.endpoints.blockMember.initiate(
                    { id: member.id },
                    { track: false },
                ),
            );
            if (error) {
                dispatch(
                    memberSheetOpened({ kind: "blockFailed", member, error }),
                );
                return;
            }
            dispatch(memberBlocked({ userId: member.id }));
            showToast(
                member.name
                    ? t("moderation.blocked", { name: member.name })
                    : t("moderation.blockedUnnamed"),
            );
        }

        return {
            reportMember: (member) => void sendReport(member),
            blockMember: (member) => void sendBlock(member),
        };
    }, [dispatch, showToast, t]);
}
