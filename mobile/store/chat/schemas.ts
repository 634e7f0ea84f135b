import type { ChatMessage, MemberSummary } from "@/api/generated";
import { z } from "zod";

export const messageSchema = z.object({
    id: z.string(),
    sequence: z.number(),
    senderId: z.string(),
    text: z.string(),
    sentAt: z.string(),
}) satisfies z.ZodType<ChatMessage>;

export const partnerSchema = z.object({
    id: z.string(),
    displayName: z.string(),
    photoUrl: z.string().optional(),
}) satisfies z.ZodType<MemberSummary>;
