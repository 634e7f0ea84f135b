import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { PhotoService } from "./PhotoService";

/** The size at which the server stores a photo. */
const maxSidePixels = 1600;
const jpegQuality = 0.9;

/** Not the cache, which the system may clear before an offline upload is sent. */
const getUploadDirectory = () => new Directory(Paths.document, "photo-uploads");

const getFile = (fileName: string) => new File(getUploadDirectory(), fileName);

function deleteIfPresent(file: File) {
    if (file.exists) {
        file.delete();
    }
}

/** Re-encoding converts HEIC, applies the orientation and drops the metadata. */
async function storeAsJpeg(uri: string): Promise<string> {
    const context = ImageManipulator.manipulate(uri);
    let image;
    try {
        // The picker's own dimensions can be 0, or predate the rotation.
        image = await context.renderAsync();
        const { width, height } = image;
        if (Math.max(width, height) > maxSidePixels) {
            const original = image;
            image = await context
                .resize(
                    width > height
                        ? { width: maxSidePixels }
                        : { height: maxSidePixels },
                )
                .renderAsync();
            original.release();
        }
        const result = await image.saveAsync({
            format: SaveFormat.JPEG,
            compress: jpegQuality,
        });
        const file = new File(result.uri);
        const directory = getUploadDirectory();
        directory.create({ idempotent: true });
        await file.move(directory);
        return file.name;
    } finally {
        image?.release();
        context.release();
        // The picker's copy in the app's cache still holds the position.
        // For an unknown media type, Android returns the original's content:// URI instead of a copy.
        if (uri.startsWith("file://")) {
            deleteIfPresent(new File(uri));
        }
    }
}

export const nativePhotos: PhotoService = {
    // The system picker runs outside the app and needs no permission.
    async pickPhotos(maxCount) {
        const { assets } = await launchImageLibraryAsync({
            mediaTypes: ["images"],
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
            orderedSelection: true,
        });
        const fileNames = [];
        let unreadableCount = 0;
        // One at a time, since a decoded original can take 200 MB. Older Android pickers ignore selectionLimit.
        for (const { uri } of (assets ?? []).slice(0, maxCount)) {
            try {
                fileNames.push(await storeAsJpeg(uri));
            } catch {
                unreadableCount += 1;
            }
        }
        return { fileNames, unreadableCount };
    },
    getPhotoUri: (fileName) => getFile(fileName).uri,
    readPhoto(fileName) {
        const file = getFile(fileName);
        return file.exists ? file : undefined;
    },
    deletePhoto: (fileName) => deleteIfPresent(getFile(fileName)),
    async clearImageCache() {
        await Image.clearDiskCache();
    },
};
