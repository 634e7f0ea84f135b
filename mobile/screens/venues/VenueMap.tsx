import { Button } from "@/components/Button/Button";
import { useDevicePosition } from "@/hooks/useDevicePosition";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { createThemedStyles, radii, spacing } from "@/theme";
import { useState } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { VenueCard } from "./VenueCard";
import { getMapCenter, type ListedVenue } from "./venueSearch";

interface VenueMapProps {
    venues: ListedVenue[];
    onShowList: () => void;
    onExplainSafeWord: () => void;
}

export function VenueMap({
    venues,
    onShowList,
    onExplainSafeWord,
}: VenueMapProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { map, haptics } = useServices();
    const { position } = useDevicePosition();
    const [selectedId, setSelectedId] = useState<string>();
    const selectedVenue = venues.find(({ id }) => id === selectedId);

    function selectVenue(id: string) {
        haptics.playFeedback("selection");
        setSelectedId(id);
    }

    return (
        <View style={styles.container}>
            <map.MapView
                center={getMapCenter(venues, position)}
                spanKm={6.5}
                markers={venues}
                selectedMarkerId={selectedVenue?.id}
                onSelectMarker={selectVenue}
                userPosition={position}
            />
            <Button
                isCompact
                variant="secondary"
                icon="format-list-bulleted"
                label={t("venues.showList")}
                style={styles.listButton}
                onPress={onShowList}
            />
            {selectedVenue && (
                <Animated.View
                    key={selectedVenue.id}
                    entering={FadeInDown.duration(180)}
                    style={styles.card}
                >
                    <VenueCard
                        venue={selectedVenue}
                        onExplainSafeWord={onExplainSafeWord}
                    />
                </Animated.View>
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    container: { flex: 1, overflow: "hidden" },
    listButton: { position: "absolute", top: spacing.md, right: spacing.page },
    // The bottom offset keeps Google's logo visible. The outline separates the card from the dark map.
    card: {
        position: "absolute",
        left: spacing.page,
        right: spacing.page,
        bottom: spacing.xxl,
        borderRadius: radii.card,
        boxShadow: `0 0 0 1px ${colors.inputBorder}`,
    },
}));
