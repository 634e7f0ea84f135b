import { Button } from "@/components/Button/Button";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useMemberActions } from "@/hooks/useMemberActions";
import { useTranslation } from "@/localization/useTranslation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { memberSheetClosed, selectMemberSheets } from "@/store/moderationSlice";
import { ReportSheet } from "./ReportSheet";

/** Shows the oldest pending result of useMemberActions. */
export function MemberActionSheets() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { reportMember, blockMember } = useMemberActions();
    const [sheet] = useAppSelector(selectMemberSheets);
    if (!sheet) {
        return null;
    }
    const closeSheet = () => dispatch(memberSheetClosed(sheet));

    if (sheet.kind === "reportSent") {
        return (
            <ReportSheet
                key={sheet.report.id}
                report={sheet.report}
                member={sheet.member}
                onClose={closeSheet}
            />
        );
    }
    const retryAction =
        sheet.kind === "reportFailed" ? reportMember : blockMember;
    return (
        <Sheet
            key={sheet.kind + sheet.member.id}
            title={t(`moderation.${sheet.kind}`)}
            onClose={closeSheet}
        >
            {sheet.kind === "blockFailed" && (
                <Text color="textMuted">
                    {t("moderation.blockFailedMessage")}
                </Text>
            )}
            <ErrorBanner error={sheet.error} />
            <Button
                label={t("common.retry")}
                onPress={() => {
                    closeSheet();
                    retryAction(sheet.member);
                }}
            />
        </Sheet>
    );
}
