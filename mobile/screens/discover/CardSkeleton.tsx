import { SkeletonBlock, SkeletonGroup } from "@/components/Skeleton/Skeleton";
import { createThemedStyles, radii, sizes, spacing } from "@/theme";
import { View } from "react-native";

const buttonShape = {
    flexGrow: 1,
    height: sizes.button,
    borderRadius: radii.pill,
};

export function CardSkeleton() {
    const styles = useStyles();
    return (
        <SkeletonGroup style={styles.card}>
            <SkeletonBlock flexGrow={1} height={160} borderRadius={0} />
            <View style={styles.body}>
                <SkeletonBlock width="45%" height={22} />
                <SkeletonBlock width="85%" height={14} />
                <View style={styles.buttons}>
                    <SkeletonBlock {...buttonShape} />
                    <SkeletonBlock {...buttonShape} />
                </View>
            </View>
        </SkeletonGroup>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        flexGrow: 1,
        gap: 0,
        borderRadius: radii.hero,
        overflow: "hidden",
        backgroundColor: colors.surface,
    },
    body: { gap: spacing.md, padding: spacing.lg },
    buttons: { flexDirection: "row", gap: spacing.md, paddingTop: spacing.xs },
}));
