import type { Helpline } from "@/api/generated";
import { useNow } from "@/hooks/useNow";
import { selectHelplines } from "@/store/helplinesSlice";
import { useAppSelector } from "@/store/hooks";
import { isHelplineOpen } from "./isHelplineOpen";

export interface CurrentHelpline extends Helpline {
    /** Undefined when the exact hours are not known. */
    isOpen: boolean | undefined;
}

/** Works offline and signed out. */
export function useHelplines(): CurrentHelpline[] {
    const now = useNow(60_000);
    return useAppSelector(selectHelplines).map((helpline) => ({
        ...helpline,
        isOpen: isHelplineOpen(helpline, now),
    }));
}
