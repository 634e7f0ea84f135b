import { selectMe } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";

export function useIsVerified(): boolean {
    return useAppSelector((state) => selectMe(state)?.idStatus === "verified");
}
