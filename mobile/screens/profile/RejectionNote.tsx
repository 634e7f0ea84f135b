import { Banner } from "@/components/Banner/Banner";
import { useComposeEmail } from "@/hooks/useComposeEmail";
import { useTranslation } from "@/localization/useTranslation";
import { selectMe } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";

/** A moderator's reason, with the address for questions. */
export function RejectionNote({ reason }: { reason: string }) {
    const { t } = useTranslation();
    const composeEmail = useComposeEmail();
    const email = useAppSelector(selectMe)?.operatorEmail ?? "";
    return (
        <Banner
            tone="danger"
            message={reason}
            action={{
                label: t("profile.contactOperator", { email }),
                onPress: () => composeEmail(email),
            }}
        />
    );
}
