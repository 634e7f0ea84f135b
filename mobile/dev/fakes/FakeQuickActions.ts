import type { QuickActionService } from "@/services/quickActions/QuickActionService";
import { FakeSignal } from "./FakeSignal";

export class FakeQuickActions
    extends FakeSignal<void>
    implements QuickActionService
{
    title?: string;

    setEmergencyAction(title: string): void {
        this.title = title;
    }
}
