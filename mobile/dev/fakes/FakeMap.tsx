import type { Coordinates } from "@/api/generated";
import { Icon } from "@/components/Icon/Icon";
import { Touchable } from "@/components/Touchable/Touchable";
import type { MapService, MapViewProps } from "@/services/map/MapService";
import { sizes, usePaletteName } from "@/theme";
import { convertKmToDegrees, munichCenter } from "@/utils/geo";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

const mapColors = {
    light: { land: "#E9EFEC", park: "#CDE5CF", water: "#A9D3E3", road: "#FFF" },
    dark: {
        land: "#17282A",
        park: "#1B3A30",
        water: "#1B4558",
        road: "#2B4144",
    },
};

// The drawing's unit is 10 m, and its origin is Marienplatz.
const unitsPerKm = 100;
const parksPath =
    "M70-60 110-40 210-190 330-420 250-450 130-240ZM-215 10-170 20-165 110-205 105ZM-280-330-150-390-130-300-250-270ZM-130 250-70 230-90 400-170 400ZM150-40 185-80 205-50 160 10Z";
const riverPath =
    "M-220 800C-150 400-90 230 0 150S110 60 140 0 200-140 260-230 420-520 520-800";
const mainRoadsPath =
    "M-70-20C-70-80 60-90 70-20S20 70-20 60-70 30-70-20ZM10-65 90-600M-70-15-700-90M-60 40-500 380M65 15 700 60M45 45 450 500M-50-60-480-520M-330 200C-380-100-300-420 50-420S380-100 330 150-250 400-330 200Z";
const streetsPath = Array.from({ length: 61 }, (_, index) => {
    const offset = (index - 30) * 26 + ((index * 7) % 11);
    return `M${offset - 150} 800 ${offset + 150}-800M-800 ${offset - 130} 800 ${offset + 130}`;
}).join("");

function projectToUnits({ lat, lng }: Coordinates) {
    const degrees = convertKmToDegrees(1 / unitsPerKm, munichCenter.lat);
    return {
        x: (lng - munichCenter.lng) / degrees.lng,
        y: (munichCenter.lat - lat) / degrees.lat,
    };
}

/** A drawing of central Munich with the markers at their true positions. */
function DrawnMapView({
    center,
    spanKm,
    markers,
    selectedMarkerId,
    onSelectMarker,
    userPosition,
}: MapViewProps) {
    const colors = mapColors[usePaletteName() === "light" ? "light" : "dark"];
    const [{ width, height }, setSize] = useState({ width: 350, height: 200 });
    const scale = Math.min(width, height) / (spanKm * unitsPerKm);

    function projectToScreen(coordinates: Coordinates) {
        const point = projectToUnits(coordinates);
        const origin = projectToUnits(center);
        return {
            x: width / 2 + (point.x - origin.x) * scale,
            y: height / 2 + (point.y - origin.y) * scale,
        };
    }

    const drawingOrigin = projectToScreen(munichCenter);
    const userPoint = userPosition && projectToScreen(userPosition);
    return (
        <View
            testID={`map-${center.lat},${center.lng}`}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.land }]}
            onLayout={({ nativeEvent: { layout } }) =>
                layout.width > 0 && setSize(layout)
            }
        >
            <Svg width={width} height={height}>
                <G
                    fill="none"
                    stroke={colors.road}
                    transform={`translate(${drawingOrigin.x} ${drawingOrigin.y}) scale(${scale})`}
                >
                    <Path d={streetsPath} strokeWidth={2} opacity={0.8} />
                    <Path d={parksPath} fill={colors.park} stroke="none" />
                    <Path
                        d={riverPath}
                        stroke={colors.water}
                        strokeWidth={14}
                    />
                    <Path d={mainRoadsPath} strokeWidth={7} />
                </G>
                {userPoint && (
                    <Circle
                        cx={userPoint.x}
                        cy={userPoint.y}
                        r={7}
                        fill="#3478F6"
                        stroke="#FFF"
                        strokeWidth={3}
                    />
                )}
            </Svg>
            {markers.map(({ id, name, location }) => {
                const { x, y } = projectToScreen(location);
                const size = sizes.touchTarget;
                const style = [
                    styles.pin,
                    { left: x - size / 2, top: y - size },
                ];
                const pin = (
                    <Icon
                        name="place"
                        color="primary"
                        size={id === selectedMarkerId ? size : 28}
                    />
                );
                return onSelectMarker ? (
                    <Touchable
                        key={id}
                        label={name}
                        style={style}
                        onPress={() => onSelectMarker(id)}
                    >
                        {pin}
                    </Touchable>
                ) : (
                    <View key={id} style={style}>
                        {pin}
                    </View>
                );
            })}
        </View>
    );
}

export class FakeMap implements MapService {
    MapView = DrawnMapView;
}

const styles = StyleSheet.create({
    pin: {
        position: "absolute",
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: "center",
        justifyContent: "flex-end",
    },
});
