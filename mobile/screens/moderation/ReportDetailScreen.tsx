import {
    useBanReportedMemberMutation,
    useDismissReportMutation,
    useGetReportDetailQuery,
} from "@/api/generated";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { useState } from "react";
import { BanSheet } from "./BanSheet";
import { ButtonPair } from "./ButtonPair";
import { ReasonSheet } from "./ReasonSheet";
import { ReportEvidence } from "./ReportEvidence";

export function ReportDetailScreen({
    route,
    navigation,
}: ScreenProps<"ReportDetail">) {
    const { t } = useTranslation();
    const id = route.params.reportId;
    const query = useGetReportDetailQuery({ id });
    const [dismissReport] = useDismissReportMutation();
    const [banReportedMember] = useBanReportedMemberMutation();
    const [openSheet, setOpenSheet] = useState<"dismiss" | "ban">();
    const memberName =
        query.data?.report.memberName ?? t("moderation.unnamedMember");
    const sheetCallbacks = {
        onClose: () => setOpenSheet(undefined),
        onDecided: () => navigation.goBack(),
    };

    const actions = query.data?.report.status === "open" && (
        <ButtonPair
            secondary={{
                variant: "secondary",
                label: t("moderation.console.dismiss"),
                onPress: () => setOpenSheet("dismiss"),
            }}
            primary={{
                variant: "danger",
                icon: "gavel",
                label: t("moderation.console.ban"),
                onPress: () => setOpenSheet("ban"),
            }}
        />
    );
    return (
        <Page
            header={
                <Header hasBackButton title={t("moderation.detail.title")} />
            }
            footer={actions}
            onRefresh={query.refetch}
        >
            <QueryView query={query} skeletonHeights={[140, 180, 260]}>
                {(detail) => (
                    <ReportEvidence
                        detail={detail}
                        memberName={memberName}
                        onOpenReport={(reportId) =>
                            navigation.push("ReportDetail", { reportId })
                        }
                    />
                )}
            </QueryView>
            {openSheet === "dismiss" && (
                <ReasonSheet
                    group="dismissalReasons"
                    title={t("moderation.console.dismissTitle")}
                    message={t("moderation.console.dismissMessage")}
                    confirmLabel={t("moderation.console.dismissConfirm")}
                    successMessage={t("moderation.console.dismissedNotice")}
                    sendDecision={(reason) =>
                        dismissReport({ id, body: { reason } })
                    }
                    {...sheetCallbacks}
                />
            )}
            {openSheet === "ban" && (
                <BanSheet
                    name={memberName}
                    sendDecision={(reason) =>
                        banReportedMember({ id, body: { reason } })
                    }
                    {...sheetCallbacks}
                />
            )}
        </Page>
    );
}
