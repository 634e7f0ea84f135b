import { useColors, usePaletteName } from "@/theme";
import { convertKmToDegrees } from "@/utils/geo";
import { useEffect, useMemo, useRef } from "react";
import { StyleSheet } from "react-native";
import NativeMapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps";
import type { MapService, MapViewProps } from "./MapService";

const unselectedMarkerOpacity = 0.6;

/** Google's own business markers could be mistaken for partner venues. */
const mapStyle = [
    { featureType: "poi.business", stylers: [{ visibility: "off" }] },
];

function GoogleMapView({
    center: { lat, lng },
    spanKm,
    markers,
    selectedMarkerId,
    onSelectMarker,
    userPosition,
}: MapViewProps) {
    const colors = useColors();
    const colorScheme = usePaletteName() === "light" ? "light" : "dark";
    const mapRef = useRef<NativeMapView>(null);
    const isInteractive = onSelectMarker !== undefined;
    const region = useMemo(() => {
        const span = convertKmToDegrees(spanKm, lat);
        return {
            latitude: lat,
            longitude: lng,
            latitudeDelta: span.lat,
            longitudeDelta: span.lng,
        };
    }, [lat, lng, spanKm]);

    useEffect(() => mapRef.current?.animateToRegion(region), [region]);

    return (
        <NativeMapView
            // Android reads userInterfaceStyle only when it creates the map.
            key={colorScheme}
            ref={mapRef}
            provider={PROVIDER_GOOGLE}
            style={StyleSheet.absoluteFill}
            initialRegion={region}
            userInterfaceStyle={colorScheme}
            customMapStyle={mapStyle}
            showsUserLocation={userPosition !== undefined}
            showsMyLocationButton={false}
            toolbarEnabled={false}
            pitchEnabled={false}
            rotateEnabled={false}
            scrollEnabled={isInteractive}
            zoomEnabled={isInteractive}
        >
            {markers.map(({ id, name, location }) => (
                <Marker
                    key={id}
                    title={name}
                    coordinate={{
                        latitude: location.lat,
                        longitude: location.lng,
                    }}
                    pinColor={colors.primary}
                    opacity={
                        (selectedMarkerId ?? id) === id
                            ? 1
                            : unselectedMarkerOpacity
                    }
                    onPress={() => onSelectMarker?.(id)}
                />
            ))}
        </NativeMapView>
    );
}

export const nativeMap: MapService = { MapView: GoogleMapView };
