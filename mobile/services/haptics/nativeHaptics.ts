import * as Haptics from "expo-haptics";
import type { HapticFeedback, HapticsService } from "./HapticsService";

const players: Record<HapticFeedback, () => Promise<void>> = {
    selection: () => Haptics.selectionAsync(),
    impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
    success: () =>
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    warning: () =>
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const nativeHaptics: HapticsService = {
    playFeedback: (feedback) => void players[feedback](),
};
