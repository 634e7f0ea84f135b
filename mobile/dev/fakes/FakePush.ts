import type { PushDevice } from "@/api/generated";
import type { NotificationTap, PushService } from "@/services/push/PushService";
import type { PermissionResult, Unsubscribe } from "@/services/types";
import { FakeSignal } from "./FakeSignal";

/** The device side of the fake transport. The dev server records the sends to `device.token` in its outbox. */
export class FakePush implements PushService {
    permission: PermissionResult = "granted";
    /** What the member answers in the system's dialog. */
    requestResult: PermissionResult = "granted";
    device: PushDevice = {
        platform: "ios",
        token: `fake-push-${Math.random().toString(36).slice(2)}`,
    };
    /** The tap that launches the app. */
    launchTap: NotificationTap | undefined;

    readonly taps = new FakeSignal<NotificationTap>();
    private readonly tokenChanges = new FakeSignal<PushDevice>();

    configurePresentation = async () => {};
    getPermission = async () => this.permission;
    register = async () => this.device;

    async requestPermission(): Promise<PermissionResult> {
        if (this.permission === "denied") {
            this.permission = this.requestResult;
        }
        return this.permission;
    }

    subscribeToTokenChanges(
        listener: (device: PushDevice) => void,
    ): Unsubscribe {
        return this.tokenChanges.subscribe(listener);
    }

    subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe {
        if (this.launchTap) {
            listener(this.launchTap);
            this.launchTap = undefined;
        }
        return this.taps.subscribe(listener);
    }

    rotateToken(token: string): void {
        this.device = { ...this.device, token };
        this.tokenChanges.emit(this.device);
    }
}
