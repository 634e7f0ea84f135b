import type {
    LocationService,
    Position,
} from "@/services/location/LocationService";
import type { PermissionResult, Unsubscribe } from "@/services/types";
import { FakeSignal } from "./FakeSignal";

export class FakeLocation implements LocationService {
    permission: PermissionResult = "granted";
    /** While true, no call for a position ever settles. */
    isHanging = false;
    /** Marienplatz. */
    private coordinates = { lat: 48.1374, lng: 11.5755 };
    private readonly positions = new FakeSignal<Position>();

    getPermission = async () => this.permission;
    requestPermission = async () => this.permission;
    getLastKnownPosition = () => this.getCurrentPosition().catch(() => null);

    async getCurrentPosition(): Promise<Position> {
        if (this.isHanging) {
            return new Promise(() => {});
        }
        if (this.permission !== "granted") {
            throw new Error(`location permission is ${this.permission}`);
        }
        return this.measurePosition();
    }

    watchPosition(listener: (position: Position) => void): Unsubscribe {
        return this.positions.subscribe(listener);
    }

    moveTo(lat: number, lng: number): void {
        this.coordinates = { lat, lng };
        this.positions.emit(this.measurePosition());
    }

    private measurePosition(): Position {
        return {
            ...this.coordinates,
            accuracyMeters: 25,
            measuredAt: Date.now(),
        };
    }
}
