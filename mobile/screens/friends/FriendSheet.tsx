import {
    type TrustedFriend,
    useDeleteTrustedFriendMutation,
    useResendFriendIntroductionMutation,
} from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { getDisplayStatus } from "./getDisplayStatus";

interface FriendSheetProps {
    friend: TrustedFriend;
    onClose: () => void;
}

export function FriendSheet({ friend, onClose }: FriendSheetProps) {
    const { id, name, phone, status } = friend;
    const { t } = useTranslation();
    const showToast = useToast();
    const [resendIntroduction, resending] =
        useResendFriendIntroductionMutation();
    const [deleteFriend, deletion] = useDeleteTrustedFriendMutation();

    async function closeOnSuccess(
        request: Promise<{ error?: unknown }>,
        message: string,
    ) {
        if (!(await request).error) {
            onClose();
            showToast(message);
        }
    }

    return (
        <Sheet title={name} onClose={onClose}>
            <Text variant="bodyStrong" selectable>
                {phone}
            </Text>
            <Text color="textMuted">
                {t(`alarm.friends.explanations.${getDisplayStatus(friend)}`, {
                    name,
                })}
            </Text>
            <ErrorBanner error={deletion.error ?? resending.error} />
            {status === "sms" && (
                <Button
                    variant="secondary"
                    icon="sms"
                    label={t("alarm.friends.resend")}
                    isLoading={resending.isLoading}
                    onPress={() =>
                        closeOnSuccess(
                            resendIntroduction({ id }),
                            t("alarm.friends.resent", { name }),
                        )
                    }
                />
            )}
            <Button
                variant="dangerOutline"
                icon="person-remove"
                label={t("alarm.friends.remove")}
                isLoading={deletion.isLoading}
                onPress={() =>
                    closeOnSuccess(
                        deleteFriend({ id }),
                        t("alarm.friends.removed", { name }),
                    )
                }
            />
        </Sheet>
    );
}
