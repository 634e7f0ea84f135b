import { Icon, type IconName } from "@/components/Icon/Icon";
import { createThemedStyles, radii, useColors } from "@/theme";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

interface IdCardIllustrationProps {
    badgeIcon: IconName;
    isDanger?: boolean;
}

export function IdCardIllustration({
    badgeIcon,
    isDanger = false,
}: IdCardIllustrationProps) {
    const { primary, primaryContainer, surface, divider } = useColors();
    const styles = useStyles();
    return (
        <View aria-hidden style={styles.illustration}>
            <Svg width={200} height={140} viewBox="0 0 200 140">
                <G transform="rotate(7 100 70)">
                    <Rect
                        x={24}
                        y={16}
                        width={160}
                        height={102}
                        rx={16}
                        fill={primary}
                        opacity={0.25}
                    />
                </G>
                <G transform="rotate(-5 100 70)">
                    <Rect
                        x={16}
                        y={18}
                        width={160}
                        height={102}
                        rx={16}
                        fill={surface}
                        stroke={divider}
                    />
                    <Rect
                        x={30}
                        y={36}
                        width={54}
                        height={66}
                        rx={10}
                        fill={primaryContainer}
                    />
                    <Circle cx={57} cy={61} r={12} fill={primary} />
                    <Path d="M37 102v-5a20 20 0 0 1 40 0v5z" fill={primary} />
                    <Rect
                        x={96}
                        y={42}
                        width={62}
                        height={9}
                        rx={4.5}
                        fill={primary}
                    />
                    <Rect
                        x={96}
                        y={61}
                        width={50}
                        height={7}
                        rx={3.5}
                        fill={divider}
                    />
                    <Rect
                        x={96}
                        y={76}
                        width={36}
                        height={7}
                        rx={3.5}
                        fill={divider}
                    />
                </G>
            </Svg>
            <View style={[styles.badge, isDanger && styles.dangerBadge]}>
                <Icon
                    name={badgeIcon}
                    size={26}
                    color={isDanger ? "onDanger" : "onPrimary"}
                />
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    illustration: { alignSelf: "center" },
    badge: {
        position: "absolute",
        right: 4,
        bottom: 0,
        width: 56,
        height: 56,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.pill,
        borderWidth: 4,
        borderColor: colors.background,
        backgroundColor: colors.primary,
    },
    dangerBadge: { backgroundColor: colors.danger },
}));
