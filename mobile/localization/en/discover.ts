export const discover = {};

export const discoverErrors = {};
