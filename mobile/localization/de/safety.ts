import type * as en from "../en/safety";

export const safety: typeof en.safety = {};

export const safetyErrors: typeof en.safetyErrors = {};
