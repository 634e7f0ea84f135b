import type { Venue } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { Chip } from "@/components/Chip/Chip";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { StateView } from "@/components/StateView/StateView";
import { useDevicePosition } from "@/hooks/useDevicePosition";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeWordSheet } from "./SafeWordSheet";
import { VenueList } from "./VenueList";
import { VenueMap } from "./VenueMap";
import { searchVenues, type VenueFilter } from "./venueSearch";
import { VenueSearchField } from "./VenueSearchField";

interface VenueBrowserProps {
    allVenues: Venue[];
    /** The error of the latest refresh, which leaves the open states out of date. */
    refreshError: unknown;
    onRefresh: () => unknown;
}

const emptyFilter: Required<VenueFilter> = {
    searchText: "",
    isOpenRequired: false,
    isSafeWordRequired: false,
};

/** Search and filters above the list or the map. */
export function VenueBrowser({
    allVenues,
    refreshError,
    onRefresh,
}: VenueBrowserProps) {
    const { t } = useTranslation();
    const { position } = useDevicePosition();
    const [filter, setFilter] = useState(emptyFilter);
    const [isMapShown, setIsMapShown] = useState(false);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const venues = searchVenues(allVenues, filter, position);
    const updateFilter = (change: Partial<VenueFilter>) =>
        setFilter({ ...filter, ...change });

    function renderResults() {
        if (venues.length === 0) {
            return (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.emptyState}
                >
                    <StateView
                        icon="search-off"
                        title={t("venues.noMatchTitle")}
                        message={t("venues.noMatchMessage")}
                    >
                        <Button
                            variant="tonal"
                            label={t("venues.showAll")}
                            onPress={() => setFilter(emptyFilter)}
                        />
                    </StateView>
                </ScrollView>
            );
        }
        return isMapShown ? (
            <VenueMap
                venues={venues}
                onShowList={() => setIsMapShown(false)}
                onExplainSafeWord={() => setIsSheetOpen(true)}
            />
        ) : (
            <VenueList
                venues={venues}
                hasMapPreview={filter.searchText === ""}
                onShowMap={() => setIsMapShown(true)}
                onExplainSafeWord={() => setIsSheetOpen(true)}
                onRefresh={onRefresh}
            />
        );
    }

    return (
        <>
            <View style={styles.controls}>
                <VenueSearchField
                    value={filter.searchText}
                    onChange={(searchText) => updateFilter({ searchText })}
                />
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    alwaysBounceHorizontal={false}
                    keyboardShouldPersistTaps="handled"
                    style={styles.filterBar}
                    contentContainerStyle={styles.filters}
                >
                    <Chip
                        icon="schedule"
                        label={t("venues.openNow")}
                        isSelected={filter.isOpenRequired}
                        onPress={() =>
                            updateFilter({
                                isOpenRequired: !filter.isOpenRequired,
                            })
                        }
                    />
                    <Chip
                        icon="verified-user"
                        label={t("venues.safeWord.title")}
                        isSelected={filter.isSafeWordRequired}
                        onPress={() =>
                            updateFilter({
                                isSafeWordRequired: !filter.isSafeWordRequired,
                            })
                        }
                    />
                </ScrollView>
                <ErrorBanner error={refreshError} onRetry={onRefresh} />
            </View>
            {renderResults()}
            {isSheetOpen && (
                <SafeWordSheet onClose={() => setIsSheetOpen(false)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    controls: {
        gap: spacing.sm,
        paddingHorizontal: spacing.page,
        paddingBottom: spacing.md,
    },
    filterBar: { marginHorizontal: -spacing.page },
    filters: { gap: spacing.sm, paddingHorizontal: spacing.page },
    emptyState: { flexGrow: 1, paddingHorizontal: spacing.page },
});
