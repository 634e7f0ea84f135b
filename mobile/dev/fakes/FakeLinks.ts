import type { LinkService } from "@/services/links/LinkService";

export class FakeLinks implements LinkService {
    readonly openedUrls: string[] = [];
    settingsOpenCount = 0;
    /** Runs for every opened URL. A browser session ends when it resolves. */
    onOpen: (url: string) => Promise<void> = async () => {};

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
