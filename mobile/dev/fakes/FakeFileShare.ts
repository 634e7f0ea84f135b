import type { FileShareService } from "@/services/fileShare/FileShareService";

export class FakeFileShare implements FileShareService {
    sharedFiles: { fileName: string; contents: string }[] = [];

    async shareJsonFile(fileName: string, contents: string): Promise<void> {
        this.sharedFiles.push({ fileName, contents });
    }

    deleteSharedFiles(): void {
        this.sharedFiles = [];
    }
}
