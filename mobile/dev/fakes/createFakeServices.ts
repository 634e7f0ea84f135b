import type { Services } from "@/services/Services";
import { FakeContacts } from "./FakeContacts";
import { FakeDatePicker } from "./FakeDatePicker";
import { FakeDisplay } from "./FakeDisplay";
import { FakeFileShare } from "./FakeFileShare";
import { FakeHaptics } from "./FakeHaptics";
import { FakeLinks } from "./FakeLinks";
import { FakeLocation } from "./FakeLocation";
import { FakeMap } from "./FakeMap";
import { FakePhotos } from "./FakePhotos";
import { FakePush } from "./FakePush";
import { FakeQuickActions } from "./FakeQuickActions";
import { FakeReminders } from "./FakeReminders";
import { FakeScanner } from "./FakeScanner";
import { FakeSignal } from "./FakeSignal";
import { FakeSmsComposer } from "./FakeSmsComposer";
import { FakeSpeechRecognition } from "./FakeSpeechRecognition";
import { FakeSpeechSynthesis } from "./FakeSpeechSynthesis";
import { FakeTokenStore } from "./FakeTokenStore";

/** The device services of the browser preview and the tests. */
export function createFakeServices(apiUrl: string) {
    return {
        apiUrl,
        generateId: (): string => crypto.randomUUID(),
        reminders: new FakeReminders(),
        location: new FakeLocation(),
        display: new FakeDisplay(),
        haptics: new FakeHaptics(),
        links: new FakeLinks(),
        lifecycle: new FakeSignal<boolean>(),
        network: new FakeSignal<boolean>(),
        tokenStore: new FakeTokenStore(),
        datePicker: new FakeDatePicker(),
        fileShare: new FakeFileShare(),
        photos: new FakePhotos(),
        contacts: new FakeContacts(),
        smsComposer: new FakeSmsComposer(),
        quickActions: new FakeQuickActions(),
        push: new FakePush(),
        speechRecognition: new FakeSpeechRecognition(),
        speechSynthesis: new FakeSpeechSynthesis(),
        map: new FakeMap(),
        scanner: new FakeScanner(),
    } satisfies Services;
}
