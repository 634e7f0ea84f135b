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
const scrollProps = {
    alwaysBounceVertical: false,
    persistentScrollbar: true,
    keyboardShouldPersistTaps: "handled",
} as const;

interface FooterContentProps {
    isPageScrollable: boolean;
    notice?: ReactNode;
    children: ReactNode;
}

/** Fades out the content that scrolls below it. At large text sizes its notice scrolls, or without one all of it, rather than fill the screen. */
export function FooterContent({
    isPageScrollable,
    notice,
    children,
}: FooterContentProps) {
    const { background } = useColors();
    const hasFade = usePaletteName() !== "brand" && isPageScrollable;
    const hasLargeText = useHasLargeText();
    const maxHeight = useWindowDimensions().height * maxHeightRatio;

    function renderContent() {
        if (!hasLargeText || !isPageScrollable) {
            return (
                <View style={styles.content}>
                    {notice}
                    {children}
                </View>
            );
        }
        if (notice === undefined) {
            return (
                <ScrollView
                    {...scrollProps}
                    style={{ maxHeight }}
                    contentContainerStyle={styles.content}
                >
                    {children}
                </ScrollView>
            );
        }
        return (
            <View style={[styles.content, styles.withNotice, { maxHeight }]}>
                <ScrollView
                    {...scrollProps}
                    contentContainerStyle={styles.notice}
                >
                    {notice}
                </ScrollView>
                {children}
            </View>
        );
    }

    return (
        <>
            {hasFade && (
                <LinearGradient
                    colors={[`${background}00`, background]}
                    style={styles.fade}
                />
            )}
            {renderContent()}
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
    notice: { gap: spacing.md },
    withNotice: { paddingTop: 0 },
});
