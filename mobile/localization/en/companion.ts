export const companion = {};

export const companionErrors = {};
