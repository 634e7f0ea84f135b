import {
    type Meetup,
    useCancelMeetupMutation,
    usePreviewMeetupCancellationQuery,
} from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { ThemeScope, useSystemPaletteName } from "@/theme";
import { MessagePreview } from "./MessagePreview";

/** Cancels a planned meetup, or confirms the other side's cancellation to the member's friends. */
export function CancelMeetupSheet({
    meetup,
    onClose,
}: {
    meetup: Meetup;
    onClose: () => void;
}) {
    const { t } = useTranslation();
    const [cancelMeetup, { error, isLoading }] = useCancelMeetupMutation();
    // Its button can sit on the brand gradient.
    const palette = useSystemPaletteName();
    const hasFriends = meetup.notifiedFriends.length > 0;
    const preview = usePreviewMeetupCancellationQuery(
        { id: meetup.id },
        { skip: !hasFriends || !meetup.confirmed },
    );
    const mode = meetup.state === "cancelled" ? "confirm" : "own";

    async function handleConfirm() {
        if ((await cancelMeetup({ id: meetup.id })).data) {
            onClose();
        }
    }

    return (
        <ThemeScope palette={palette}>
            <Sheet title={t(`meetups.cancel.${mode}Title`)} onClose={onClose}>
                <Text color="textMuted">
                    {t(`meetups.cancel.${mode}Message`)}
                </Text>
                {hasFriends && <MessagePreview query={preview} />}
                {meetup.timer?.state === "armed" && (
                    <Banner
                        icon="timer"
                        message={t(`meetups.cancel.${mode}Timer`)}
                    />
                )}
                <ErrorBanner error={error} />
                <Button
                    label={t(`meetups.cancel.${mode}Action`)}
                    variant={mode === "own" ? "danger" : "primary"}
                    isLoading={isLoading}
                    onPress={handleConfirm}
                />
                <Button
                    label={t(`meetups.cancel.${mode}Dismiss`)}
                    variant="secondary"
                    onPress={onClose}
                />
            </Sheet>
        </ThemeScope>
    );
}
