import { z } from "zod";

/** The upper limit stands for every older age too. */
export const ageLimits = { min: 18, max: 80 };

export const genderSchema = z.enum(["woman", "man", "nonbinary"]);

export const preferencesSchema = z.object({
    gender: genderSchema.nullable(),
    shownGenders: z.array(genderSchema),
    ageRange: z.object({ minAge: z.number(), maxAge: z.number() }),
});

export type PreferenceValues = z.infer<typeof preferencesSchema>;
