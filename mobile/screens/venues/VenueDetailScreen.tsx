import { Button } from "@/components/Button/Button";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { useIsLocked } from "@/hooks/useIsLocked";
import { useIsVerified } from "@/hooks/useIsVerified";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { LockedState } from "@/screens/verification/LockedState";
import { useNavigation } from "@react-navigation/native";
import { useVenue } from "./useVenue";
import { VenueDetails } from "./VenueDetails";

export function VenueDetailScreen({ route }: ScreenProps<"VenueDetail">) {
    const { venueId } = route.params;
    const isLocked = useIsLocked();
    const query = useVenue(venueId, { skip: isLocked });
    return (
        <Page
            header={<Header hasBackButton hasEmergencyButton />}
            footer={
                !isLocked &&
                query.data?.isActive && <PlanButton venueId={venueId} />
            }
        >
            {isLocked ? (
                <LockedState />
            ) : (
                <QueryView query={query} skeletonHeights={[150, 90, 220]}>
                    {(venue) => <VenueDetails venue={venue} />}
                </QueryView>
            )}
        </Page>
    );
}

function PlanButton({ venueId }: { venueId: string }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (!useIsVerified()) {
        return (
            <Button
                icon="badge"
                label={t("venues.verifyToPlan")}
                onPress={() => navigation.navigate("Verification")}
            />
        );
    }
    return (
        <Button
            icon="event"
            label={t("venues.planMeetup")}
            onPress={() => navigation.navigate("MeetupPlanner", { venueId })}
        />
    );
}
