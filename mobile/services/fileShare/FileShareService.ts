export interface FileShareService {
    /** Offers a JSON file in the system's share sheet, and resolves when the sheet closes. */
    shareJsonFile(fileName: string, contents: string): Promise<void>;
    /** Shared files stay on the device until this call, because the receiving app may read them late. */
    deleteSharedFiles(): void;
}
