import type { DisplayService } from "@/services/display/DisplayService";

export class FakeDisplay implements DisplayService {
    keepAwakeCount = 0;
    isSplashScreenVisible = true;

    keepAwake(): () => void {
        this.keepAwakeCount += 1;
        return () => {
            this.keepAwakeCount -= 1;
        };
    }

    hideSplashScreen(): void {
        this.isSplashScreenVisible = false;
    }
}
