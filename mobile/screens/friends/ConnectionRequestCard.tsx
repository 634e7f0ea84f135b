import {
    type TrustedFriend,
    useDecideFriendConnectionMutation,
} from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { Card } from "@/components/Card/Card";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";

export function ConnectionRequestCard({ friend }: { friend: TrustedFriend }) {
    const { t } = useTranslation();
    const [decideConnection, { isLoading, error }] =
        useDecideFriendConnectionMutation();
    const { id, name, pendingMemberName: memberName } = friend;
    const sendDecision = (isConfirmed: boolean) =>
        decideConnection({ id, body: { isConfirmed } });
    return (
        <Card>
            <Text variant="section">{t("alarm.request.title", { name })}</Text>
            <Text color="textMuted">
                {memberName
                    ? t("alarm.request.message", { name, memberName })
                    : t("alarm.request.unnamedMessage", { name })}
            </Text>
            <ErrorBanner error={error} />
            <Button
                label={t("alarm.request.confirm")}
                isDisabled={isLoading}
                onPress={() => sendDecision(true)}
            />
            <Button
                variant="muted"
                isCompact
                label={t("alarm.request.decline")}
                isDisabled={isLoading}
                onPress={() => sendDecision(false)}
            />
        </Card>
    );
}
