import type { OwnPhoto, OwnProfile } from "@/api/generated";
import { z } from "zod";

export const visibilitySchema = z.enum(["verified", "connections", "hidden"]);

export const profileTextSchema = z.object({
    displayName: z.string(),
    bio: z.string(),
    interests: z.array(z.string()),
});

export type ProfileText = z.infer<typeof profileTextSchema>;

const changeSchema = z.object({
    id: z.string(),
    /** The error code of a permanent refusal. A refused change stays visible but is not sent again. */
    refusalCode: z.string().optional(),
});

/** A change that the server has not yet accepted. The ID of an upload is also the ID of its photo. */
export const profileChangeSchema = z.discriminatedUnion("kind", [
    changeSchema.extend({ kind: z.literal("text"), text: profileTextSchema }),
    changeSchema.extend({
        kind: z.literal("visibility"),
        visibility: visibilitySchema,
    }),
    changeSchema.extend({ kind: z.literal("deletion"), photoId: z.string() }),
    changeSchema.extend({ kind: z.literal("upload"), fileName: z.string() }),
    changeSchema.extend({
        kind: z.literal("order"),
        photoIds: z.array(z.string()),
    }),
]);

export type ProfileChange = z.infer<typeof profileChangeSchema>;

type PhotoUpload = Extract<ProfileChange, { kind: "upload" }>;

/** Hiding a profile never waits for an upload, a deletion frees a slot first, and an order needs every photo. */
const sendOrder: ProfileChange["kind"][] = [
    "text",
    "visibility",
    "deletion",
    "upload",
    "order",
];

/** Returns the queue with `change`, and without the changes that it makes obsolete. */
export function enqueueChange(
    queue: ProfileChange[],
    change: ProfileChange,
): ProfileChange[] {
    const isObsolete = (queued: ProfileChange) => {
        switch (change.kind) {
            case "upload":
                return false;
            case "deletion":
                return queued.id === change.photoId;
            default:
                return queued.kind === change.kind;
        }
    };
    return [...queue.filter((queued) => !isObsolete(queued)), change].sort(
        (first, second) =>
            sendOrder.indexOf(first.kind) - sendOrder.indexOf(second.kind),
    );
}

export type ProfilePhoto = OwnPhoto | PhotoUpload;

export type EditedProfile = Omit<OwnProfile, "photos"> & {
    photos: ProfilePhoto[];
};

export const isUpload = (photo: ProfilePhoto): photo is PhotoUpload =>
    "fileName" in photo;

/** Returns the profile as it will be once the server has accepted `change`. */
export function applyChange(
    profile: EditedProfile,
    change: ProfileChange,
): EditedProfile {
    const { photos } = profile;
    switch (change.kind) {
        case "text":
            return { ...profile, ...change.text };
        case "visibility":
            return { ...profile, visibility: change.visibility };
        case "deletion":
            return {
                ...profile,
                photos: photos.filter(({ id }) => id !== change.photoId),
            };
        case "upload":
            // The server already lists a photo whose upload response was lost.
            return photos.some(({ id }) => id === change.id)
                ? profile
                : { ...profile, photos: [...photos, change] };
        case "order": {
            const getRank = ({ id }: ProfilePhoto) =>
                change.photoIds.includes(id)
                    ? change.photoIds.indexOf(id)
                    : change.photoIds.length;
            return {
                ...profile,
                photos: [...photos].sort(
                    (first, second) => getRank(first) - getRank(second),
                ),
            };
        }
    }
}
