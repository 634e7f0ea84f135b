import type { PhotoService } from "./PhotoService";

export const nativePhotos: PhotoService = {};
