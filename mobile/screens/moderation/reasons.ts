import type { AuditAction } from "@/api/generated";
import { moderation } from "@/localization/en/moderation";
import type { MessageKey, Translate } from "@/localization/translator";

/** A group of the catalogue whose keys are the values of one reason enum. */
export type ReasonGroup =
    | "banReasons"
    | "unbanReasons"
    | "dismissalReasons"
    | "photoRejectionReasons"
    | "photoRejectionMessages"
    | "revisionRejectionReasons"
    | "revisionRejectionMessages";

export type Reason<Group extends ReasonGroup> =
    keyof (typeof moderation)[Group] & string;

export const reasonGroupsByAction: Partial<Record<AuditAction, ReasonGroup>> = {
    ban: "banReasons",
    unban: "unbanReasons",
    dismissReport: "dismissalReasons",
    rejectPhoto: "photoRejectionReasons",
    rejectProfile: "revisionRejectionReasons",
};

export function listReasons<Group extends ReasonGroup>(group: Group) {
    return Object.keys(moderation[group]) as Reason<Group>[];
}

/** A reason that this release does not know reads as a general breach of the rules. */
export function formatReason(
    t: Translate,
    group: ReasonGroup,
    reason = "",
): string {
    return t(
        Object.hasOwn(moderation[group], reason)
            ? (`moderation.${group}.${reason}` as MessageKey)
            : "moderation.banReasons.other",
    );
}
