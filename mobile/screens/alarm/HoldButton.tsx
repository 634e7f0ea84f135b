import { Icon } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { createThemedStyles, spacing } from "@/theme";
import { useEffect, useEffectEvent, useState } from "react";
import {
    Easing,
    ReduceMotion,
    useSharedValue,
    withTiming,
} from "react-native-reanimated";
import { ProgressRing } from "./ProgressRing";

const holdDurationMs = 2000;
const hapticIntervalMs = 400;
const ringSize = 184;
const buttonSize = 156;

/** Without blockNativeResponder, Android's scroll view takes the touch from a finger that trembles by 8 points. */
const responderLock = { cancelable: false, blockNativeResponder: true };

/** It times the hold itself, because React Native cancels a long press when the finger moves by 10 points. */
export function HoldButton({ onComplete }: { onComplete: () => void }) {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const styles = useStyles();
    const progress = useSharedValue(0);
    const [isHeld, setIsHeld] = useState(false);

    const completeHold = useEffectEvent(() => {
        setIsHeld(false);
        onComplete();
    });

    useEffect(() => {
        if (!isHeld) {
            return;
        }
        progress.set(
            withTiming(1, {
                duration: holdDurationMs,
                easing: Easing.linear,
                reduceMotion: ReduceMotion.Never,
            }),
        );
        haptics.playFeedback("impact");
        const hapticTimer = setInterval(
            () => haptics.playFeedback("selection"),
            hapticIntervalMs,
        );
        const holdTimer = setTimeout(() => completeHold(), holdDurationMs);
        return () => {
            clearInterval(hapticTimer);
            clearTimeout(holdTimer);
            progress.set(withTiming(0, { duration: 150 }));
        };
    }, [isHeld, haptics, progress]);

    return (
        <ProgressRing size={ringSize} progress={progress}>
            <Touchable
                label={t("alarm.hold.label")}
                accessibilityHint={t("alarm.hold.hint")}
                accessibilityActions={[
                    { name: "activate", label: t("alarm.hold.label") },
                ]}
                onAccessibilityAction={onComplete}
                onAccessibilityTap={onComplete}
                onPressIn={() => setIsHeld(true)}
                onPressOut={() => setIsHeld(false)}
                {...responderLock}
                pressRetentionOffset={60}
                style={styles.button}
            >
                <Icon name="notifications-active" size={40} color="onDanger" />
                <Text
                    variant="button"
                    color="onDanger"
                    isCentered
                    maxFontSizeMultiplier={1.2}
                    selectable={false}
                >
                    {t(isHeld ? "alarm.hold.holding" : "alarm.hold.idle")}
                </Text>
            </Touchable>
        </ProgressRing>
    );
}

const useStyles = createThemedStyles((colors) => ({
    button: {
        width: buttonSize,
        height: buttonSize,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xs,
        padding: spacing.md,
        borderRadius: buttonSize / 2,
        backgroundColor: colors.danger,
    },
}));
