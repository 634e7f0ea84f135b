import type { VenueCategory } from "@/api/generated";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

const storefronts = {
    cafe: { icon: "local-cafe", wall: "#FBE3CC", accent: "#8A4524" },
    bar: { icon: "local-bar", wall: "#E6D9E8", accent: "#5B3566" },
    restaurant: { icon: "restaurant", wall: "#C9E8E5", accent: "#146166" },
} as const;

const stripeOffsets = [0, 20, 40, 60, 80];

interface VenueIllustrationProps {
    category: VenueCategory;
    size: number;
}

/** A decorative storefront with an awning. Its colours are the same in every theme. */
export function VenueIllustration({ category, size }: VenueIllustrationProps) {
    const { icon, wall, accent } = storefronts[category];
    return (
        <View
            aria-hidden
            style={[
                styles.storefront,
                {
                    width: size,
                    height: size,
                    borderRadius: size / 4,
                    backgroundColor: wall,
                },
            ]}
        >
            <Svg width={size} height={size * 0.36} viewBox="0 0 100 36">
                {stripeOffsets.map((x, index) => (
                    <Path
                        key={x}
                        d={`M${x} 0h20v18a10 10 0 0 1-20 0z`}
                        fill={accent}
                        opacity={index % 2 === 0 ? 1 : 0.4}
                    />
                ))}
            </Svg>
            <MaterialIcons name={icon} size={size * 0.5} color={accent} />
        </View>
    );
}

const styles = StyleSheet.create({
    storefront: { alignItems: "center", overflow: "hidden" },
});
