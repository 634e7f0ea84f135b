import type { IdFailureReason, IdStatus } from "@/api/generated";
import { ListCard } from "@/components/Card/Card";
import { ListRow } from "@/components/ListRow/ListRow";
import { StateView } from "@/components/StateView/StateView";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { ContactRow } from "../settings/ContactRow";
import { IdCardIllustration } from "./IdCardIllustration";

interface VerificationStatusProps {
    status: Exclude<IdStatus, "none">;
    failureReason?: IdFailureReason;
    operatorEmail: string;
}

const badgeIcons = {
    pending: "hourglass-top",
    verified: "check",
    failed: "priority-high",
} as const;

export function VerificationStatus({
    status,
    failureReason = "rejected",
    operatorEmail,
}: VerificationStatusProps) {
    const { t } = useTranslation();
    const { links } = useServices();
    const title = t(`account.verification.titles.${status}`);
    useAnnouncement(title);
    return (
        <>
            <StateView
                illustration={
                    <IdCardIllustration
                        badgeIcon={badgeIcons[status]}
                        isDanger={status === "failed"}
                    />
                }
                title={title}
                message={t(
                    `account.verification.messages.${status === "failed" ? failureReason : status}`,
                )}
            />
            {status !== "verified" && (
                <ListCard>
                    <ListRow
                        icon="no-photography"
                        title={t("account.verification.cameraBlocked")}
                        subtitle={t("account.verification.cameraBlockedNote")}
                        onPress={() => links.openSettings()}
                    />
                    {status === "failed" && (
                        <ContactRow operatorEmail={operatorEmail} />
                    )}
                </ListCard>
            )}
        </>
    );
}
