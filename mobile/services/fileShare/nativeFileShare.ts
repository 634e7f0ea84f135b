import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileShareService } from "./FileShareService";

const getSharedDirectory = () => new Directory(Paths.cache, "shared");

export const nativeFileShare: FileShareService = {
    async shareJsonFile(fileName, contents) {
        const file = new File(getSharedDirectory(), fileName);
        file.create({ intermediates: true, overwrite: true });
        file.write(contents);
        await shareAsync(file.uri, {
            mimeType: "application/json",
            UTI: "public.json",
        });
    },
    deleteSharedFiles() {
        const directory = getSharedDirectory();
        if (directory.exists) {
            directory.delete();
        }
    },
};
