export const safety = {};

export const safetyErrors = {};
