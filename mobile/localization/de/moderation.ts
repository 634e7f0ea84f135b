import type * as en from "../en/moderation";

export const moderation: typeof en.moderation = {};

export const moderationErrors: typeof en.moderationErrors = {};
