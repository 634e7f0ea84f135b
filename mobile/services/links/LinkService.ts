import type { Unsubscribe } from "../types";

export interface LinkService {
    /** Reports each deep link that opens the app, starting with the one that launched it. */
    subscribe(listener: (url: string) => void): Unsubscribe;
    /** Rejects when no app handles the URL. */
    openUrl(url: string): Promise<void>;
    openSettings(): Promise<void>;
    /**
     * Shows `url` in the in-app browser, and resolves when it redirects to `returnUrl` or is closed, and on
     * Android also when the member switches back to the app. Rejects when no browser can be opened.
     */
    openBrowserSession(url: string, returnUrl: string): Promise<void>;
}
