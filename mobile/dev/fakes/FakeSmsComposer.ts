import type { SmsComposerService } from "@/services/smsComposer/SmsComposerService";

export class FakeSmsComposer implements SmsComposerService {
    readonly drafts: { phones: string[]; text: string }[] = [];

    async openDraft(phones: string[], text: string): Promise<void> {
        this.drafts.push({ phones, text });
    }
}
