import { Icon } from "@/components/Icon/Icon";
import { createThemedStyles, radii } from "@/theme";
import { View } from "react-native";
import { Portrait } from "./Portrait";

const portraitSize = 118;
const heartSize = 44;

/** Two tilted portraits, joined by a heart. */
export function CoupleIllustration() {
    const styles = useStyles();
    return (
        <View aria-hidden style={styles.illustration}>
            <View style={[styles.frame, styles.left]}>
                <Portrait figure="longHair" size={portraitSize} />
            </View>
            <View style={[styles.frame, styles.right]}>
                <Portrait figure="shortHair" size={portraitSize} />
            </View>
            <View style={styles.heart}>
                <Icon name="favorite" size={20} color="onPrimary" />
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    illustration: {
        width: 236,
        height: 160,
        alignSelf: "center",
        alignItems: "center",
        justifyContent: "flex-end",
    },
    frame: {
        position: "absolute",
        overflow: "hidden",
        borderRadius: radii.hero,
        borderWidth: 3,
        borderColor: colors.background,
    },
    left: { top: 8, left: 6, transform: [{ rotate: "-8deg" }] },
    right: { top: 18, right: 6, transform: [{ rotate: "7deg" }] },
    heart: {
        width: heartSize,
        height: heartSize,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.pill,
        borderWidth: 3,
        borderColor: colors.background,
        backgroundColor: colors.primary,
    },
}));
