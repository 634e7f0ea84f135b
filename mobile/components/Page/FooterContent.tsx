import { useHasLargeText } from "@/hooks/useHasLargeText";
import { spacing, useColors, usePaletteName } from "@/theme";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import {
    ScrollView,
    StyleSheet,
    useWindowDimensions,
    View,
} from "react-native";

const fadeHeight = spacing.lg;
const maxHeightRatio = 0.45;

interface FooterContentProps {
    isPageScrollable: boolean;
    children: ReactNode;
}

/** Fades out the content that scrolls below it. At large text sizes it scrolls too, rather than fill the screen. */
export function FooterContent({
    isPageScrollable,
    children,
}: FooterContentProps) {
    const { background } = useColors();
    const hasFade = usePaletteName() !== "brand" && isPageScrollable;
    const hasLargeText = useHasLargeText();
    const maxHeight = useWindowDimensions().height * maxHeightRatio;
    return (
        <>
            {hasFade && (
                <LinearGradient
                    colors={[`${background}00`, background]}
                    style={styles.fade}
                />
            )}
            {hasLargeText && isPageScrollable ? (
                <ScrollView
                    alwaysBounceVertical={false}
                    persistentScrollbar
                    keyboardShouldPersistTaps="handled"
                    style={{ maxHeight }}
                    contentContainerStyle={styles.content}
                >
                    {children}
                </ScrollView>
            ) : (
                <View style={styles.content}>{children}</View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    fade: {
        position: "absolute",
        top: -fadeHeight,
        left: 0,
        right: 0,
        height: fadeHeight,
        pointerEvents: "none",
    },
    content: {
        gap: spacing.md,
        paddingHorizontal: spacing.page,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md,
    },
});
