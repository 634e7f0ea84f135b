import { Icon } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, radii, spacing, useColors } from "@/theme";
import { ActivityIndicator } from "react-native";
import type { Frame } from "./photoLayout";

interface EmptyPhotoSlotProps {
    frame: Frame;
    /** The slot that the next photo fills. Screen readers skip the others, which do the same. */
    isNext: boolean;
    isMain: boolean;
    isPicking: boolean;
    onPress: () => void;
}

export function EmptyPhotoSlot({
    frame,
    isNext,
    isMain,
    isPicking,
    onPress,
}: EmptyPhotoSlotProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const colors = useColors();
    return (
        <Touchable
            label={t("profile.photos.add")}
            aria-hidden={!isNext}
            disabled={isPicking}
            onPress={onPress}
            style={[styles.slot, isNext && styles.next, frame]}
        >
            {isNext && isPicking ? (
                <ActivityIndicator color={colors.primary} />
            ) : (
                <Icon
                    name={isNext ? "add-a-photo" : "add"}
                    size={isMain ? 40 : 26}
                    color={isNext ? "primary" : "inputBorder"}
                />
            )}
            {isMain && (
                <Text variant="bodyStrong" color="primary" isCentered>
                    {t("profile.photos.add")}
                </Text>
            )}
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    slot: {
        position: "absolute",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        borderRadius: radii.card,
        borderWidth: 1.5,
        borderStyle: "dashed",
        borderColor: colors.divider,
        backgroundColor: colors.surface,
    },
    next: {
        borderColor: colors.primary,
        backgroundColor: colors.primaryContainer,
    },
}));
