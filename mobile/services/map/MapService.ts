import type { Coordinates } from "@/api/generated";
import type { ComponentType } from "react";

interface MapMarker {
    id: string;
    name: string;
    location: Coordinates;
}

export interface MapViewProps {
    /** The map moves when this changes. */
    center: Coordinates;
    /** The distance that the shorter side of the map covers. */
    spanKm: number;
    markers: MapMarker[];
    selectedMarkerId?: string;
    /** Without it, the map is a picture that takes no gestures. */
    onSelectMarker?: (id: string) => void;
    userPosition?: Coordinates;
}

export interface MapService {
    /** Fills its parent. */
    MapView: ComponentType<MapViewProps>;
}
