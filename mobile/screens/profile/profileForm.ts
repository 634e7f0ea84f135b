import type { Translate } from "@/localization/translator";
import type { ProfileText } from "@/store/profileChanges";
import { countCharacters } from "@/utils/countCharacters";
import { zodResolver } from "@hookform/resolvers/zod";
import { z } from "zod";

export const maxNameLength = 40;
export const maxBioLength = 300;
export const maxInterestCount = 10;

export function createProfileResolver(t: Translate) {
    const limitText = (max: number) =>
        z
            .string()
            .trim()
            .refine(
                (text) => countCharacters(text) <= max,
                t("profile.tooLong", { max }),
            );
    return zodResolver(
        z.object({
            displayName: limitText(maxNameLength).regex(
                /[\p{L}\p{Nd}]/u,
                t("errors.name_required"),
            ),
            bio: limitText(maxBioLength),
            interests: z.array(z.string()),
        }),
    );
}

export function pickProfileText({
    displayName,
    bio,
    interests,
}: ProfileText): ProfileText {
    return { displayName, bio, interests };
}

/** Ignores surrounding spaces and the order of interests, as the server does. */
export function hasSameText(first: ProfileText, second: ProfileText): boolean {
    const serialize = ({ displayName, bio, interests }: ProfileText) =>
        JSON.stringify([displayName.trim(), bio.trim(), [...interests].sort()]);
    return serialize(first) === serialize(second);
}
