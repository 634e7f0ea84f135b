import type {
    HapticFeedback,
    HapticsService,
} from "@/services/haptics/HapticsService";

export class FakeHaptics implements HapticsService {
    readonly playedFeedback: HapticFeedback[] = [];

    playFeedback(feedback: HapticFeedback): void {
        this.playedFeedback.push(feedback);
    }
}
