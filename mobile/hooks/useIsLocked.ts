import { selectMe } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";

/** True once the trial has ended without verification, also when it ends while the app is open. */
export function useIsLocked(): boolean {
    return useAppSelector((state) => selectMe(state)?.isLocked ?? false);
}
