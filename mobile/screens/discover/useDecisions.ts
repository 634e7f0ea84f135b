import { getErrorCode, getErrorMessage } from "@/api/errors";
import { api, type DiscoverCard } from "@/api/generated";
import { useToast } from "@/components/Toast/ToastProvider";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { cardDecided, cardRestored, passStored } from "@/store/discoverSlice";
import { useAppDispatch } from "@/store/hooks";

export type Decision = "like" | "pass";

const untracked = { track: false };

/** A decision removes the card at once, and brings it back if the server does not store it. */
export function useDecisions() {
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const { haptics } = useServices();
    const { t } = useTranslation();
    const { likeMember, passMember, undoPass } = api.endpoints;

    async function sendDecision(card: DiscoverCard, decision: Decision) {
        const { id } = card;
        haptics.playFeedback(decision === "like" ? "impact" : "selection");
        dispatch(cardDecided(card));
        const { error } = await (decision === "like"
            ? dispatch(likeMember.initiate({ id }, untracked))
            : dispatch(passMember.initiate({ id }, untracked)));
        if (!error) {
            if (decision === "pass") {
                dispatch(passStored(card));
            }
        } else if (getErrorCode(error) === "not_found") {
            showToast(t("discover.unavailableTitle"));
        } else {
            dispatch(cardRestored(card));
            showToast(
                t(`discover.failed.${decision}`, {
                    reason: getErrorMessage(error, t),
                }),
            );
        }
    }

    async function sendUndo(card: DiscoverCard) {
        haptics.playFeedback("selection");
        const { error } = await dispatch(
            undoPass.initiate({ id: card.id }, untracked),
        );
        if (error) {
            showToast(getErrorMessage(error, t));
        } else {
            dispatch(cardRestored(card));
        }
    }

    return { sendDecision, sendUndo };
}
