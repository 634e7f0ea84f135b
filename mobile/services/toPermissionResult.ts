import type { PermissionResult } from "./types";

export function toPermissionResult(response: {
    granted: boolean;
    canAskAgain: boolean;
}): PermissionResult {
    if (response.granted) {
        return "granted";
    }
    return response.canAskAgain ? "denied" : "blocked";
}
