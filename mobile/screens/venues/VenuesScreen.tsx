import { useListVenuesQuery } from "@/api/generated";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { QueryView } from "@/components/QueryView/QueryView";
import { StateView } from "@/components/StateView/StateView";
import { VenueIllustration } from "@/components/VenueIllustration/VenueIllustration";
import { useIsLocked } from "@/hooks/useIsLocked";
import { useTranslation } from "@/localization/useTranslation";
import { LockedState } from "@/screens/verification/LockedState";
import { useIsFocused } from "@react-navigation/native";
import { VenueBrowser } from "./VenueBrowser";

/** Keeps "open now", which the server computes, current. */
const pollingIntervalMs = 60_000;

export function VenuesScreen() {
    const { t } = useTranslation();
    const isLocked = useIsLocked();
    const query = useListVenuesQuery(undefined, {
        skip: isLocked,
        pollingInterval: useIsFocused() ? pollingIntervalMs : 0,
        skipPollingIfUnfocused: true,
    });
    const header = (
        <Header title={t("common.tabs.venues")} hasEmergencyButton />
    );

    if (isLocked) {
        return (
            <Page header={header}>
                <LockedState />
            </Page>
        );
    }
    if (query.data?.items.length) {
        return (
            <Page header={header} isScrollable={false}>
                <VenueBrowser
                    allVenues={query.data.items}
                    refreshError={query.error}
                    onRefresh={query.refetch}
                />
            </Page>
        );
    }
    return (
        <Page header={header} onRefresh={query.refetch}>
            <QueryView query={query} skeletonHeights={[46, 150, 110, 110, 110]}>
                {() => (
                    <StateView
                        illustration={
                            <VenueIllustration category="cafe" size={112} />
                        }
                        title={t("venues.emptyTitle")}
                        message={t("venues.emptyMessage")}
                    />
                )}
            </QueryView>
        </Page>
    );
}
