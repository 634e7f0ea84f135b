import type { LinkService } from "@/services/links/LinkService";
import type { Unsubscribe } from "@/services/types";
import { FakeSignal } from "./FakeSignal";

export class FakeLinks implements LinkService {
    readonly openedUrls: string[] = [];
    settingsOpenCount = 0;
    /** Runs for every opened URL. A browser session ends when it resolves. */
    onOpen: (url: string) => Promise<void> = async () => {};

    /** The deep link that launches the app. */
    initialUrl?: string;
    private readonly incomingUrls = new FakeSignal<string>();

    subscribe(listener: (url: string) => void): Unsubscribe {
        if (this.initialUrl) {
            listener(this.initialUrl);
        }
        return this.incomingUrls.subscribe(listener);
    }

    receiveUrl(url: string): void {
        this.incomingUrls.emit(url);
    }

    async openUrl(url: string): Promise<void> {
        this.openedUrls.push(url);
        await this.onOpen(url);
    }

    async openSettings(): Promise<void> {
        this.settingsOpenCount += 1;
    }

    openBrowserSession(url: string): Promise<void> {
        return this.openUrl(url);
    }
}
