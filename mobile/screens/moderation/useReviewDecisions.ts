import { getErrorCode, getErrorMessage } from "@/api/errors";
import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { useEffect, useState } from "react";

/** The next card takes the position of a decided one, so a double tap would decide it unseen. */
const doubleTapGuardMs = 300;

/** Removes an item from its queue at once, and puts it back if the decision was not stored. */
export function useReviewDecisions() {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const showToast = useToast();
    const [decidedIds, setDecidedIds] = useState<string[]>([]);
    const [isPaused, setIsPaused] = useState(false);

    useEffect(() => {
        if (!isPaused) {
            return;
        }
        const timer = setTimeout(() => setIsPaused(false), doubleTapGuardMs);
        return () => clearTimeout(timer);
    }, [isPaused]);

    async function trackDecision(
        id: string,
        request: Promise<{ error?: unknown }>,
    ) {
        haptics.playFeedback("selection");
        setIsPaused(true);
        setDecidedIds((ids) => [...ids, id]);
        const { error } = await request;
        if (!error) {
            return;
        }
        showToast(getErrorMessage(error, t));
        if (getErrorCode(error) !== "stale_review") {
            setDecidedIds((ids) => ids.filter((decidedId) => decidedId !== id));
        }
    }

    return { decidedIds, isPaused, trackDecision };
}
