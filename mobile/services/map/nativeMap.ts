import type { MapService } from "./MapService";

export const nativeMap: MapService = {};
