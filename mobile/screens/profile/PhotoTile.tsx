import { Badge } from "@/components/Badge/Badge";
import { RemoteImage } from "@/components/RemoteImage/RemoteImage";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import {
    createThemedStyles,
    radii,
    spacing,
    type Tone,
    tones,
    useColors,
} from "@/theme";
import { StyleSheet, View } from "react-native";
import type { PhotoState } from "./photoState";

/** An approved photo needs no label. */
const stateTones: Partial<Record<PhotoState, Tone>> = {
    uploading: "overlay",
    waiting: "overlay",
    pending: "warning",
    refused: "danger",
    rejected: "danger",
};

interface PhotoTileProps {
    url: string;
    positionLabel: string;
    state: PhotoState;
    isMain: boolean;
    onPress: () => void;
}

export function PhotoTile({
    url,
    positionLabel,
    state,
    isMain,
    onPress,
}: PhotoTileProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const colors = useColors();
    const stateLabel = t(`profile.photos.states.${state}.label`);
    const tone = stateTones[state];
    // At large text sizes the badge would cover the face.
    const hasMainBadge = !useHasLargeText() && isMain && tone !== "danger";
    return (
        <Touchable
            label={`${positionLabel}, ${stateLabel}`}
            onPress={onPress}
            style={styles.tile}
        >
            <RemoteImage
                url={url}
                style={[styles.image, tone === "danger" && styles.dimmed]}
            />
            {hasMainBadge && (
                <View style={styles.mainBadge}>
                    <Badge
                        tone="overlay"
                        icon="star"
                        label={t("profile.photos.main")}
                    />
                </View>
            )}
            {tone && (
                <View
                    style={[
                        styles.stateBar,
                        { backgroundColor: colors[tones[tone].fill] },
                    ]}
                >
                    <Text
                        variant="captionStrong"
                        color={tones[tone].content}
                        maxFontSizeMultiplier={1.3}
                        isCentered
                    >
                        {stateLabel}
                    </Text>
                </View>
            )}
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    tile: {
        flex: 1,
        justifyContent: "flex-end",
        overflow: "hidden",
        borderRadius: radii.card,
        backgroundColor: colors.divider,
    },
    image: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
    dimmed: { opacity: 0.45 },
    mainBadge: { position: "absolute", top: spacing.sm, left: spacing.sm },
    stateBar: { paddingVertical: 5, paddingHorizontal: spacing.xs },
}));
