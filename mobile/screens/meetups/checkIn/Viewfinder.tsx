import { Badge } from "@/components/Badge/Badge";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, radii, spacing, useColors } from "@/theme";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

const cornerMarks =
    "M2 22V12A10 10 0 0 1 12 2h10M78 2h10a10 10 0 0 1 10 10v10M98 78v10a10 10 0 0 1-10 10H78M22 98H12A10 10 0 0 1 2 88V78";
/** Everything but the square between the corner marks. It extends past the viewBox to the view's edges. */
const surroundings =
    "M-500-500h1100v1100h-1100zM12 3a9 9 0 0 0-9 9v76a9 9 0 0 0 9 9h76a9 9 0 0 0 9-9V12a9 9 0 0 0-9-9z";

interface ViewfinderProps {
    /** Omitted at large text sizes, where it would cover the scan area. */
    label?: string;
    isBusy: boolean;
    /** The camera preview. */
    children: ReactNode;
}

export function Viewfinder({ label, isBusy, children }: ViewfinderProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { scrim, onScrim } = useColors();
    const hasLargeText = useHasLargeText();
    return (
        <View style={styles.viewfinder}>
            {children}
            <View aria-hidden style={StyleSheet.absoluteFill}>
                <Svg width="100%" height="100%" viewBox="-16 -16 132 132">
                    <Path
                        d={surroundings}
                        fill={scrim}
                        fillRule="evenodd"
                        opacity={0.7}
                    />
                    <Path
                        d={cornerMarks}
                        fill="none"
                        stroke={onScrim}
                        strokeWidth={2}
                        strokeLinecap="round"
                    />
                </Svg>
            </View>
            {label !== undefined && !hasLargeText && (
                <View style={styles.label}>
                    <Badge tone="overlay" icon="storefront" label={label} />
                </View>
            )}
            {isBusy && (
                <View style={[StyleSheet.absoluteFill, styles.busy]}>
                    <ActivityIndicator
                        aria-label={t("common.loading")}
                        size="large"
                        color={onScrim}
                    />
                </View>
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    viewfinder: {
        flex: 1,
        minHeight: 240,
        borderRadius: radii.hero,
        overflow: "hidden",
        backgroundColor: colors.scrim,
    },
    label: {
        position: "absolute",
        top: spacing.md,
        left: spacing.md,
        right: spacing.md,
    },
    busy: {
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colors.scrim,
    },
}));
