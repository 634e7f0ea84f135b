import type { Meetup } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { useTranslation } from "@/localization/useTranslation";
import { selectAccountStage } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { CancelMeetupSheet } from "./CancelMeetupSheet";
import { canCheckIn } from "./meetupRules";

/** The next step of a meetup: confirm it, check in, or say how it went. Renders nothing if there is none. */
export function MeetupActionButton({
    meetup,
    isCompact,
}: {
    meetup: Meetup;
    isCompact?: boolean;
}) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isActive = useAppSelector(selectAccountStage) === "active";
    const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
    const params = { meetupId: meetup.id };

    if (meetup.needsConfirmation && meetup.state === "cancelled") {
        return (
            <>
                <Button
                    isCompact={isCompact}
                    label={t("meetups.cancel.confirmTitle")}
                    onPress={() => setIsCancelSheetOpen(true)}
                />
                {isCancelSheetOpen && (
                    <CancelMeetupSheet
                        meetup={meetup}
                        onClose={() => setIsCancelSheetOpen(false)}
                    />
                )}
            </>
        );
    }
    if (!isActive) {
        return null;
    }
    if (
        meetup.needsConfirmation &&
        (meetup.canChange || meetup.state === "checkedIn")
    ) {
        return (
            <Button
                isCompact={isCompact}
                label={t("meetups.review")}
                onPress={() => navigation.navigate("MeetupPlanner", params)}
            />
        );
    }
    if (canCheckIn(meetup)) {
        return (
            <Button
                isCompact={isCompact}
                icon="qr-code-scanner"
                label={t("meetups.checkIn.title")}
                onPress={() => navigation.navigate("CheckIn", params)}
            />
        );
    }
    if (meetup.canSetOutcome && !meetup.outcome) {
        return (
            <Button
                isCompact={isCompact}
                variant="tonal"
                label={t("meetups.outcome.title")}
                onPress={() => navigation.navigate("MeetupOutcome", params)}
            />
        );
    }
    return null;
}
