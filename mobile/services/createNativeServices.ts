import { randomUUID } from "expo-crypto";
import type { Services } from "./Services";
import { nativeContacts } from "./contacts/nativeContacts";
import { nativeDatePicker } from "./datePicker/nativeDatePicker";
import { nativeDisplay } from "./display/nativeDisplay";
import { nativeFileShare } from "./fileShare/nativeFileShare";
import { nativeHaptics } from "./haptics/nativeHaptics";
import { nativeLifecycle } from "./lifecycle/nativeLifecycle";
import { nativeLinks } from "./links/nativeLinks";
import { nativeLocation } from "./location/nativeLocation";
import { nativeMap } from "./map/nativeMap";
import { nativeNetwork } from "./network/nativeNetwork";
import { nativePhotos } from "./photos/nativePhotos";
import { nativePush } from "./push/nativePush";
import { nativeQuickActions } from "./quickActions/nativeQuickActions";
import { nativeReminders } from "./reminders/nativeReminders";
import { nativeScanner } from "./scanner/nativeScanner";
import { nativeSmsComposer } from "./smsComposer/nativeSmsComposer";
import { nativeSpeechRecognition } from "./speechRecognition/nativeSpeechRecognition";
import { nativeSpeechSynthesis } from "./speechSynthesis/nativeSpeechSynthesis";
import { nativeTokenStore } from "./tokenStore/nativeTokenStore";

export function createNativeServices(apiUrl: string): Services {
    return {
        apiUrl,
        generateId: randomUUID,
        reminders: nativeReminders,
        location: nativeLocation,
        display: nativeDisplay,
        haptics: nativeHaptics,
        links: nativeLinks,
        lifecycle: nativeLifecycle,
        network: nativeNetwork,
        tokenStore: nativeTokenStore,
        datePicker: nativeDatePicker,
        fileShare: nativeFileShare,
        photos: nativePhotos,
        contacts: nativeContacts,
        smsComposer: nativeSmsComposer,
        quickActions: nativeQuickActions,
        push: nativePush,
        speechRecognition: nativeSpeechRecognition,
        speechSynthesis: nativeSpeechSynthesis,
        map: nativeMap,
        scanner: nativeScanner,
    };
}
