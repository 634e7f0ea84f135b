import type {
    PhotoService,
    PickedPhotos,
} from "@/services/photos/PhotoService";
import portraits from "./portraits.json";

/** Picks drawn portraits in turn. A file name starts with its portrait's index, so it survives a relaunch. */
export class FakePhotos implements PhotoService {
    /** How many photos the member chooses in the picker. */
    selectionCount = 1;
    unreadableCount = 0;
    /** Replaces the bytes of every upload, to provoke a refusal. */
    fileContent: string | undefined;
    readonly deletedFileNames: string[] = [];
    cacheClearCount = 0;
    private pickedCount = 0;

    async pickPhotos(maxCount: number): Promise<PickedPhotos> {
        const fileNames = Array.from(
            { length: Math.min(this.selectionCount, maxCount) },
            () =>
                `${this.pickedCount++ % portraits.length}-${crypto.randomUUID()}.png`,
        );
        return { fileNames, unreadableCount: this.unreadableCount };
    }

    getPhotoUri(fileName: string): string {
        return `data:image/png;base64,${getBase64(fileName)}`;
    }

    readPhoto(fileName: string): Blob | undefined {
        if (this.deletedFileNames.includes(fileName)) {
            return undefined;
        }
        const bytes = Uint8Array.from(atob(getBase64(fileName)), (character) =>
            character.charCodeAt(0),
        );
        return new Blob([this.fileContent ?? bytes], { type: "image/png" });
    }

    deletePhoto(fileName: string): void {
        this.deletedFileNames.push(fileName);
    }

    async clearImageCache(): Promise<void> {
        this.cacheClearCount += 1;
    }
}

function getBase64(fileName: string): string {
    return portraits[parseInt(fileName, 10)] ?? "";
}
