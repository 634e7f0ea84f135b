import { getErrorCode, getErrorMessage, isConnectionError } from "@/api/errors";
import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { CheckInFlow } from "./useCheckIn";

/** Explains a failed scan, and offers the step that resolves it. */
export function ScanErrorBanner({ flow }: { flow: CheckInFlow }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { error, venueId } = flow;
    if (isConnectionError(error)) {
        return (
            <Banner
                tone="danger"
                icon="cloud-off"
                message={t("meetups.checkIn.offline")}
                action={{
                    label: t("common.retry"),
                    onPress: flow.resumeScanning,
                }}
            />
        );
    }
    const planAction = {
        label: t("venues.planMeetup"),
        onPress: () =>
            navigation.dispatch(
                StackActions.replace("MeetupPlanner", { venueId }),
            ),
    };
    const canPlan =
        venueId !== undefined && getErrorCode(error) === "checkin_no_meetup";
    return (
        <Banner
            tone="danger"
            message={getErrorMessage(error, t)}
            action={canPlan ? planAction : undefined}
        />
    );
}
