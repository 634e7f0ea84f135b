export type HapticFeedback = "selection" | "impact" | "success" | "warning";

export interface HapticsService {
    playFeedback(feedback: HapticFeedback): void;
}
