import { useServices } from "@/services/ServicesContext";
import { useEffect } from "react";

/** Keeps the display on while the component is mounted and `isEnabled` is true. */
export function useKeepAwake(isEnabled = true): void {
    const { display } = useServices();
    useEffect(
        () => (isEnabled ? display.keepAwake() : undefined),
        [display, isEnabled],
    );
}
