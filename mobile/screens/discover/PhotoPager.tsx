import { RemoteImage } from "@/components/RemoteImage/RemoteImage";
import { Touchable } from "@/components/Touchable/Touchable";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { createThemedStyles, spacing } from "@/theme";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

interface PhotoPagerProps {
    photoUrls: string[];
    /** Off on a card, where a swipe is a decision. */
    isSwipeable?: boolean;
}

/** Fills its parent. A tap on the left or right half turns the page. */
export function PhotoPager({
    photoUrls,
    isSwipeable = false,
}: PhotoPagerProps) {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const styles = useStyles();
    const [pageOffset, setPageOffset] = useState(0);
    const photoCount = photoUrls.length;
    const currentIndex = pageOffset % photoCount;

    function turnPage(step: number) {
        haptics.playFeedback("selection");
        setPageOffset(currentIndex + step + photoCount);
    }

    const swipe = Gesture.Pan()
        .enabled(isSwipeable && photoCount > 1)
        .activeOffsetX([-24, 24])
        .failOffsetY([-16, 16])
        .runOnJS(true)
        .onEnd(({ translationX }) => turnPage(translationX < 0 ? 1 : -1));

    return (
        <GestureDetector gesture={swipe} touchAction="pan-y">
            <View style={styles.pager}>
                {/* The photo after the current one is mounted invisibly, so that it is loaded before its turn. */}
                {photoUrls.map(
                    (url, index) =>
                        index <= currentIndex + 1 && (
                            <RemoteImage
                                key={url}
                                url={url}
                                label={
                                    index === currentIndex
                                        ? t("discover.photo", {
                                              number: index + 1,
                                              total: photoCount,
                                          })
                                        : undefined
                                }
                                style={[
                                    StyleSheet.absoluteFill,
                                    index !== currentIndex && styles.hidden,
                                ]}
                            />
                        ),
                )}
                {photoCount > 1 && (
                    <>
                        <Touchable
                            label={t("discover.previousPhoto")}
                            style={styles.half}
                            onPress={() => turnPage(-1)}
                        />
                        <Touchable
                            label={t("discover.nextPhoto")}
                            style={styles.half}
                            onPress={() => turnPage(1)}
                        />
                        <View style={styles.indicator}>
                            {photoUrls.map((url, index) => (
                                <View
                                    key={url}
                                    style={[
                                        styles.segment,
                                        index !== currentIndex &&
                                            styles.inactive,
                                    ]}
                                />
                            ))}
                        </View>
                    </>
                )}
            </View>
        </GestureDetector>
    );
}

const useStyles = createThemedStyles((colors) => ({
    pager: {
        position: "absolute",
        inset: 0,
        flexDirection: "row",
        backgroundColor: colors.primaryContainer,
    },
    hidden: { opacity: 0 },
    half: { flex: 1 },
    indicator: {
        position: "absolute",
        top: spacing.md,
        left: spacing.lg,
        right: spacing.lg,
        flexDirection: "row",
        gap: spacing.xs,
        pointerEvents: "none",
    },
    segment: {
        flex: 1,
        height: 4,
        borderRadius: 2,
        backgroundColor: colors.onScrim,
        boxShadow: `0 0 2px ${colors.scrim}`,
    },
    inactive: { opacity: 0.4 },
}));
