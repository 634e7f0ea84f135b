import type { MapViewProps } from "@/services/map/MapService";
import { useServices } from "@/services/ServicesContext";
import { radii } from "@/theme";
import { StyleSheet, View } from "react-native";

/** A decorative map that lets touches through to the page around it. */
export function MapPreview(props: Omit<MapViewProps, "onSelectMarker">) {
    const { MapView } = useServices().map;
    return (
        <View aria-hidden style={styles.frame}>
            <MapView {...props} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        height: 150,
        borderRadius: radii.card,
        overflow: "hidden",
        pointerEvents: "none",
    },
});
