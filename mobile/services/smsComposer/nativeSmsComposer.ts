import { sendSMSAsync } from "expo-sms";
import type { SmsComposerService } from "./SmsComposerService";

export const nativeSmsComposer: SmsComposerService = {
    async openDraft(phones, text) {
        await sendSMSAsync(phones, text);
    },
};
