import { IconButton } from "@/components/IconButton/IconButton";
import { Text } from "@/components/Text/Text";
import { Toast } from "@/components/Toast/Toast";
import { CurrentToastContext } from "@/components/Toast/ToastProvider";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/localization/useTranslation";
import { spacing, ThemeScope, usePaletteName } from "@/theme";
import BottomSheet, {
    BottomSheetScrollView,
    BottomSheetTextInput,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import {
    type ComponentType,
    type ReactNode,
    useContext,
    useEffect,
    useId,
} from "react";
import {
    BackHandler,
    Keyboard,
    StyleSheet,
    type TextInputProps,
    View,
} from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useModalAccessibility } from "./SheetHost";
import { SheetBackdrop, SheetBackground, SheetHandle } from "./SheetParts";
import { useIsSheetVisible } from "./useIsSheetVisible";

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
 * A modal bottom sheet that is open while it is mounted, and hidden while another screen is on top.
 * Its children render in a portal, one commit later: they cannot use `useRoute` or a context of the
 * screen, and a text input needs its own subscription, such as a `Controller`, or its cursor jumps.
 */
export function Sheet(props: SheetProps) {
    return useIsSheetVisible() && <VisibleSheet {...props} />;
}

function VisibleSheet({
    title,
    onClose,
    isContentDraggable = true,
    children,
}: SheetProps) {
    const { t } = useTranslation();
    const id = useId();
    const palette = usePaletteName();
    const insets = useSafeAreaInsets();
    // Read outside the portal, which outlives the sheet by a commit: a toast that comes with the close belongs to the page.
    const hasToast = useContext(CurrentToastContext) !== undefined;

    useModalAccessibility();
    useAnnouncement(title);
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
                // The portal host renders an array. Without a key, a sheet inherits the position of a closed one.
                key={id}
                aria-modal
                onAccessibilityEscape={onClose}
                role="dialog"
                exiting={FadeOut.duration(150)}
                style={StyleSheet.absoluteFill}
            >
                <ThemeScope palette={palette}>
                    <BottomSheet
                        onClose={onClose}
                        enablePanDownToClose
                        enableContentPanningGesture={isContentDraggable}
                        accessible={false}
                        topInset={insets.top + spacing.lg}
                        keyboardBlurBehavior="restore"
                        backdropComponent={SheetBackdrop}
                        backgroundComponent={SheetBackground}
                        handleComponent={SheetHandle}
                    >
                        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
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
                        </BottomSheetScrollView>
                    </BottomSheet>
                </ThemeScope>
                {hasToast && (
                    <View style={[styles.toast, { top: insets.top }]}>
                        <Toast />
                    </View>
                )}
            </Animated.View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.md, paddingHorizontal: spacing.page },
    toast: { position: "absolute", left: 0, right: 0 },
    titleRow: {
        flexDirection: "row",
        alignItems: "flex-start",
        marginRight: -spacing.sm,
    },
    title: { flex: 1, paddingTop: spacing.sm },
});
