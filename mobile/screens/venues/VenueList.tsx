import { Badge } from "@/components/Badge/Badge";
import { Banner } from "@/components/Banner/Banner";
import { Touchable } from "@/components/Touchable/Touchable";
import { useDevicePosition } from "@/hooks/useDevicePosition";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { FlashList } from "@shopify/flash-list";
import { RefreshControl, StyleSheet, View } from "react-native";
import { MapPreview } from "./MapPreview";
import { VenueCard } from "./VenueCard";
import { getMapCenter, type ListedVenue } from "./venueSearch";

interface VenueListProps {
    venues: ListedVenue[];
    /** False during a search, so that the results stay above the keyboard. */
    hasMapPreview: boolean;
    onShowMap: () => void;
    onExplainSafeWord: () => void;
    onRefresh: () => unknown;
}

export function VenueList({
    venues,
    hasMapPreview,
    onShowMap,
    onExplainSafeWord,
    onRefresh,
}: VenueListProps) {
    const { t } = useTranslation();
    const { permission, position, requestPosition } = useDevicePosition();
    const refreshControlProps = useRefreshControl(onRefresh);
    const header = (
        <View style={styles.header}>
            <Touchable label={t("venues.showMap")} onPress={onShowMap}>
                <MapPreview
                    center={getMapCenter(venues, position)}
                    spanKm={3}
                    markers={venues}
                    userPosition={position}
                />
                <View style={styles.mapLabel}>
                    <Badge
                        tone="overlay"
                        icon="map"
                        label={t("venues.showMap")}
                    />
                </View>
            </Touchable>
            {permission !== undefined && permission !== "granted" && (
                <Banner
                    icon="near-me"
                    message={t("venues.locationOff")}
                    action={{
                        label: t("venues.allowLocation"),
                        onPress: requestPosition,
                    }}
                />
            )}
        </View>
    );
    return (
        <FlashList
            data={venues}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
                <View style={styles.item}>
                    <VenueCard
                        venue={item}
                        onExplainSafeWord={onExplainSafeWord}
                    />
                </View>
            )}
            ListHeaderComponent={hasMapPreview ? header : null}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            refreshControl={<RefreshControl {...refreshControlProps} />}
        />
    );
}

const styles = StyleSheet.create({
    header: {
        gap: spacing.md,
        paddingHorizontal: spacing.page,
        paddingBottom: spacing.md,
    },
    // Top right, because Google's logo at the bottom left must stay visible.
    mapLabel: { position: "absolute", top: spacing.sm, right: spacing.sm },
    item: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
});
