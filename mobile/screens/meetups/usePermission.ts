import { useServices } from "@/services/ServicesContext";
import type { PermissionResult } from "@/services/types";
import { useEffect, useState } from "react";

interface PermissionService {
    getPermission(): Promise<PermissionResult>;
    requestPermission(): Promise<PermissionResult>;
}

/** Asks on mount, and reads the permission again on return from the settings app. Undefined until it is known. */
export function usePermission(service: PermissionService) {
    const { lifecycle } = useServices();
    const [permission, setPermission] = useState<PermissionResult>();

    useEffect(() => {
        void service.requestPermission().then(setPermission);
        return lifecycle.subscribe((isForeground) => {
            if (isForeground) {
                void service.getPermission().then(setPermission);
            }
        });
    }, [service, lifecycle]);

    return {
        permission,
        requestPermission: () =>
            void service.requestPermission().then(setPermission),
    };
}
