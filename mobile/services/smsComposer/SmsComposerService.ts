export interface SmsComposerService {
    /** Opens the phone's SMS app with a draft. Android never reports whether it was sent. Rejects without an SMS app. */
    openDraft(phones: string[], text: string): Promise<void>;
}
