import { useServices } from "@/services/ServicesContext";
import type { PermissionResult } from "@/services/types";
import { useEffect, useState } from "react";

/** Asks on mount, and reads the permission again on return from the settings app. Undefined until it is known. */
export function useCameraPermission() {
    const { scanner, lifecycle } = useServices();
    const [permission, setPermission] = useState<PermissionResult>();

    useEffect(() => {
        void scanner.requestPermission().then(setPermission);
        return lifecycle.subscribe((isForeground) => {
            if (isForeground) {
                void scanner.getPermission().then(setPermission);
            }
        });
    }, [scanner, lifecycle]);

    return {
        permission,
        requestPermission: () =>
            void scanner.requestPermission().then(setPermission),
    };
}
