import { Icon } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, radii, spacing } from "@/theme";
import { useContext } from "react";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { CurrentToastContext } from "./ToastProvider";

/** The current toast, if any. The focused Page renders it above its footer, or an open Sheet at the top. */
export function Toast() {
    const { t } = useTranslation();
    const styles = useStyles();
    const toast = useContext(CurrentToastContext);
    return (
        toast && (
            <Animated.View
                entering={FadeInDown.duration(180)}
                exiting={FadeOut}
            >
                <Touchable
                    label={toast.message}
                    accessibilityHint={t("common.close")}
                    onPress={toast.dismiss}
                    style={styles.toast}
                >
                    <Text
                        variant="label"
                        color="background"
                        style={styles.message}
                    >
                        {toast.message}
                    </Text>
                    <Icon name="close" size={20} color="background" />
                </Touchable>
            </Animated.View>
        )
    );
}

const useStyles = createThemedStyles((colors) => ({
    toast: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        marginHorizontal: spacing.page,
        marginVertical: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.input,
        backgroundColor: colors.text,
    },
    message: { flex: 1 },
}));
