import { SkeletonBlock, SkeletonGroup } from "@/components/Skeleton/Skeleton";
import { radii, spacing } from "@/theme";
import { StyleSheet, View } from "react-native";

const previewWidths = ["80%", "55%", "90%", "65%", "75%"] as const;

export function ChatListSkeleton() {
    return (
        <SkeletonGroup style={styles.list}>
            {previewWidths.map((width) => (
                <View key={width} style={styles.row}>
                    <SkeletonBlock
                        width={56}
                        height={56}
                        borderRadius={radii.pill}
                    />
                    <View style={styles.lines}>
                        <SkeletonBlock width="35%" height={16} />
                        <SkeletonBlock width={width} height={12} />
                    </View>
                </View>
            ))}
        </SkeletonGroup>
    );
}

export function MessagesSkeleton() {
    return (
        <SkeletonGroup style={styles.messages}>
            <SkeletonBlock width="70%" height={64} />
            <SkeletonBlock width="55%" height={42} alignSelf="flex-end" />
            <SkeletonBlock width="45%" height={42} />
            <SkeletonBlock width="75%" height={64} alignSelf="flex-end" />
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    list: {
        gap: spacing.xl,
        paddingHorizontal: spacing.page,
        paddingTop: spacing.md,
    },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    lines: { flex: 1, gap: spacing.sm },
    messages: { flexGrow: 1, justifyContent: "flex-end", gap: spacing.sm },
});
