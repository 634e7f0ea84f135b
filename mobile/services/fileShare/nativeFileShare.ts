import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileShareService } from "./FileShareService";

/** On Android, the sheet closes before the receiving app has read the file. */
const fileRetentionMs = 10 * 60_000;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;

const getSharedDirectory = () => new Directory(Paths.cache, "shared");

function deleteSharedFiles() {
    clearTimeout(deletionTimer);
    const directory = getSharedDirectory();
    if (directory.exists) {
        directory.delete();
    }
}

export const nativeFileShare: FileShareService = {
    async shareJsonFile(fileName, contents) {
        deleteSharedFiles();
        try {
            const file = new File(getSharedDirectory(), fileName);
            file.create({ intermediates: true });
            file.write(contents);
            await shareAsync(file.uri, {
                mimeType: "application/json",
                UTI: "public.json",
            });
        } finally {
            deletionTimer = setTimeout(deleteSharedFiles, fileRetentionMs);
        }
    },
    deleteSharedFiles,
};
