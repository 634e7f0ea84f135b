import { Avatar } from "@/components/Avatar/Avatar";
import { Icon } from "@/components/Icon/Icon";
import { useOwnProfile } from "@/screens/profile/useOwnProfile";
import { createThemedStyles, radii, spacing } from "@/theme";
import type { ComponentProps } from "react";
import { View } from "react-native";
import Animated, {
    FadeInLeft,
    FadeInRight,
    ZoomIn,
} from "react-native-reanimated";

const avatarSize = 124;
const entryDelayMs = 150;

/** The member's and her new connection's photos, which slide together. */
export function ConnectedPhotos(
    partner: Omit<ComponentProps<typeof Avatar>, "size">,
) {
    const styles = useStyles();
    const { displayName, photoUrl } = useOwnProfile();
    return (
        <View style={styles.row}>
            <Animated.View
                entering={FadeInLeft.delay(entryDelayMs)}
                style={styles.photo}
            >
                <Avatar
                    name={displayName}
                    photoUrl={photoUrl}
                    size={avatarSize}
                />
            </Animated.View>
            <Animated.View
                entering={FadeInRight.delay(entryDelayMs)}
                style={styles.photo}
            >
                <Avatar {...partner} size={avatarSize} />
            </Animated.View>
            <Animated.View
                entering={ZoomIn.delay(3 * entryDelayMs)}
                style={styles.heart}
            >
                <Icon name="favorite" size={24} color="onPrimary" />
            </Animated.View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => {
    const ring = {
        borderRadius: radii.pill,
        borderWidth: 4,
        borderColor: colors.background,
    };
    return {
        row: {
            flexDirection: "row",
            justifyContent: "center",
            paddingBottom: spacing.md,
        },
        photo: { ...ring, marginHorizontal: -10 },
        heart: {
            ...ring,
            position: "absolute",
            bottom: 0,
            padding: 10,
            backgroundColor: colors.primary,
        },
    };
});
