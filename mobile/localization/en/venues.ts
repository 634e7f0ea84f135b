export const venues = {};

export const venuesErrors = {};
