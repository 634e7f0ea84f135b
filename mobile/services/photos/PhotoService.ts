export interface PickedPhotos {
    /** Empty when the member cancels. */
    fileNames: string[];
    /** How many of the chosen files could not be converted. */
    unreadableCount: number;
}

/** Photos are addressed by file name, because iOS moves the app's directory on every update. */
export interface PhotoService {
    /** Opens the system picker and stores each choice as a shrunk JPEG, which survives a restart. */
    pickPhotos(maxCount: number): Promise<PickedPhotos>;
    getPhotoUri(fileName: string): string;
    /** Returns undefined when the file is gone. */
    readPhoto(fileName: string): Blob | undefined;
    deletePhoto(fileName: string): void;
    /** Removes the displayed photos, of any member, from the disk cache. */
    clearImageCache(): Promise<void>;
}
