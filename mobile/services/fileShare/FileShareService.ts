export interface FileShareService {
    /**
     * Offers a JSON file in the system's share sheet, and resolves when the sheet closes, also on cancel.
     * The file is deleted 10 minutes later, if the process still runs.
     */
    shareJsonFile(fileName: string, contents: string): Promise<void>;
    deleteSharedFiles(): void;
}
