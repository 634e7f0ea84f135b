import type * as en from "../en/venues";

export const venues: typeof en.venues = {};

export const venuesErrors: typeof en.venuesErrors = {};
