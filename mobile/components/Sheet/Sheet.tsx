import { IconButton } from "@/components/IconButton/IconButton";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import {
    createThemedStyles,
    radii,
    spacing,
    ThemeScope,
    usePaletteName,
} from "@/theme";
import BottomSheet, {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    BottomSheetScrollView,
    BottomSheetTextInput,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { type ComponentType, type ReactNode, useEffect } from "react";
import {
    BackHandler,
    Keyboard,
    StyleSheet,
    type TextInputProps,
    View,
} from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const SheetTextInput: ComponentType<TextInputProps> =
    BottomSheetTextInput;

interface SheetProps {
    title?: string;
    /** Must unmount the sheet. */
    onClose: () => void;
    /** Pass false when the content handles drags itself, as a date wheel or slider does. */
    isContentDraggable?: boolean;
    children: ReactNode;
}

/**
 * A modal bottom sheet that is open while it is mounted. Its children render in a portal
 * outside the screen, so they cannot use `useRoute` or a context of the screen.
 */
export function Sheet({
    title,
    onClose,
    isContentDraggable = true,
    children,
}: SheetProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const palette = usePaletteName();
    const insets = useSafeAreaInsets();

    useEffect(() => Keyboard.dismiss(), []);

    useEffect(() => {
        const subscription = BackHandler.addEventListener(
            "hardwareBackPress",
            () => {
                onClose();
                return true;
            },
        );
        return () => subscription.remove();
    }, [onClose]);

    return (
        <Portal>
            <Animated.View
                aria-modal
                role="dialog"
                exiting={FadeOut.duration(150)}
                style={StyleSheet.absoluteFill}
            >
                <BottomSheet
                    onClose={onClose}
                    enablePanDownToClose
                    enableContentPanningGesture={isContentDraggable}
                    accessible={false}
                    topInset={insets.top + spacing.lg}
                    keyboardBlurBehavior="restore"
                    backdropComponent={SheetBackdrop}
                    backgroundStyle={styles.background}
                    handleIndicatorStyle={styles.handle}
                >
                    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                        <ThemeScope palette={palette}>
                            <View
                                style={[
                                    styles.content,
                                    {
                                        paddingBottom:
                                            insets.bottom + spacing.lg,
                                    },
                                ]}
                            >
                                <View style={styles.titleRow}>
                                    <View style={styles.title}>
                                        {title !== undefined && (
                                            <Text variant="heading">
                                                {title}
                                            </Text>
                                        )}
                                    </View>
                                    <IconButton
                                        icon="close"
                                        color="textMuted"
                                        label={t("common.close")}
                                        onPress={onClose}
                                    />
                                </View>
                                {children}
                            </View>
                        </ThemeScope>
                    </BottomSheetScrollView>
                </BottomSheet>
            </Animated.View>
        </Portal>
    );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
    return (
        <BottomSheetBackdrop
            {...props}
            accessible={false}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={0.6}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    background: {
        borderRadius: radii.hero,
        backgroundColor: colors.background,
    },
    handle: { width: 40, backgroundColor: colors.inputBorder },
    content: { gap: spacing.md, paddingHorizontal: spacing.page },
    titleRow: {
        flexDirection: "row",
        alignItems: "center",
        marginRight: -spacing.sm,
    },
    title: { flex: 1 },
}));
