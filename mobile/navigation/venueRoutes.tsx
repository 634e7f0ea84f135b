import { VenueDetailScreen } from "@/screens/venues/VenueDetailScreen";
import type { AccountStage } from "@/store/accountSlice";
import { Stack } from "./Stack";

export type VenueRoutes = { VenueDetail: { venueId: string } };

export function renderVenueScreens(stage: AccountStage) {
    return (
        stage === "active" && (
            <Stack.Screen name="VenueDetail" component={VenueDetailScreen} />
        )
    );
}
