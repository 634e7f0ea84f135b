import type { AccountStage } from "@/store/accountSlice";

export type VenueRoutes = { VenueDetail: { venueId: string } };

export function renderVenueScreens(stage: AccountStage) {
    return null;
}
