import { IconButton } from "@/components/IconButton/IconButton";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { useGoBack } from "@/navigation/useGoBack";
import { EmergencyButton } from "@/screens/alarm/EmergencyButton";
import { spacing } from "@/theme";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

interface HeaderProps {
    title?: string;
    /** Shown between the back button and the title, or instead of a title. */
    leading?: ReactNode;
    trailing?: ReactNode;
    hasBackButton?: boolean;
    /** Replaces the navigation of the back button. */
    onBack?: () => void;
    hasEmergencyButton?: boolean;
}

/** Below this width, in points at the default text size, a large title does not fit beside the Emergency button. */
const largeTitleMinWidth = 360;

export function Header({
    title,
    leading,
    trailing,
    hasBackButton = false,
    onBack,
    hasEmergencyButton = false,
}: HeaderProps) {
    const { t } = useTranslation();
    const goBack = useGoBack();
    const { width, fontScale } = useWindowDimensions();
    const tabTitleVariant =
        width / fontScale < largeTitleMinWidth ? "heading" : "title";
    const isTitleOnOwnRow =
        useHasLargeText() &&
        hasEmergencyButton &&
        (title !== undefined || leading !== undefined);
    const titleContent = (
        <>
            {leading}
            {title !== undefined && (
                <Text
                    variant={hasBackButton ? "section" : tabTitleVariant}
                    numberOfLines={hasBackButton ? 2 : 1}
                    adjustsFontSizeToFit
                    minimumFontScale={0.7}
                    maxFontSizeMultiplier={1.5}
                    style={styles.title}
                >
                    {title}
                </Text>
            )}
        </>
    );
    return (
        <>
            <View
                style={[styles.header, hasBackButton && styles.withBackButton]}
            >
                {hasBackButton && (
                    <IconButton
                        icon="arrow-back"
                        label={t("common.back")}
                        onPress={onBack ?? goBack}
                    />
                )}
                <View style={[styles.titleRow, styles.inlineTitleRow]}>
                    {!isTitleOnOwnRow && titleContent}
                </View>
                {trailing}
                {hasEmergencyButton && <EmergencyButton />}
            </View>
            {isTitleOnOwnRow && (
                <View style={[styles.titleRow, styles.ownTitleRow]}>
                    {titleContent}
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: 64,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        paddingHorizontal: spacing.page,
        paddingVertical: spacing.sm,
    },
    withBackButton: { paddingLeft: 6 },
    inlineTitleRow: { flex: 1 },
    ownTitleRow: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
    titleRow: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
    },
    title: { flexShrink: 1 },
});
