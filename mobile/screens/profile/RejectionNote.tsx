import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { selectMe } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";

/** A moderator's reason, with the address for questions. */
export function RejectionNote({ reason }: { reason: string }) {
    const { t } = useTranslation();
    const email = useAppSelector(selectMe)?.operatorEmail ?? "";
    return (
        <>
            <Text variant="label" color="dangerText">
                {t("profile.rejection.reason", { reason })}
            </Text>
            <Text variant="caption" color="textMuted" selectable>
                {t("profile.rejection.contact", { email })}
            </Text>
        </>
    );
}
