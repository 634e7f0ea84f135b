import type { ContactService } from "./contacts/ContactService";
import type { DatePickerService } from "./datePicker/DatePickerService";
import type { DisplayService } from "./display/DisplayService";
import type { FileShareService } from "./fileShare/FileShareService";
import type { HapticsService } from "./haptics/HapticsService";
import type { LifecycleService } from "./lifecycle/LifecycleService";
import type { LinkService } from "./links/LinkService";
import type { LocationService } from "./location/LocationService";
import type { MapService } from "./map/MapService";
import type { NetworkService } from "./network/NetworkService";
import type { PhotoService } from "./photos/PhotoService";
import type { PushService } from "./push/PushService";
import type { QuickActionService } from "./quickActions/QuickActionService";
import type { ReminderService } from "./reminders/ReminderService";
import type { ScannerService } from "./scanner/ScannerService";
import type { SmsComposerService } from "./smsComposer/SmsComposerService";
import type { SpeechRecognitionService } from "./speechRecognition/SpeechRecognitionService";
import type { SpeechSynthesisService } from "./speechSynthesis/SpeechSynthesisService";
import type { TokenStore } from "./tokenStore/TokenStore";

/** Everything outside JavaScript that the app uses. An entry point passes it to <App>. */
export interface Services {
    /** The server's base URL, without a trailing slash. */
    apiUrl: string;
    /** Returns a random UUID, the client-generated ID of an idempotent write. */
    generateId(): string;
    reminders: ReminderService;
    location: LocationService;
    display: DisplayService;
    haptics: HapticsService;
    links: LinkService;
    lifecycle: LifecycleService;
    network: NetworkService;
    tokenStore: TokenStore;
    datePicker: DatePickerService;
    fileShare: FileShareService;
    photos: PhotoService;
    contacts: ContactService;
    smsComposer: SmsComposerService;
    quickActions: QuickActionService;
    push: PushService;
    speechRecognition: SpeechRecognitionService;
    speechSynthesis: SpeechSynthesisService;
    map: MapService;
    scanner: ScannerService;
}
