import type * as en from "../en/discover";

export const discover: typeof en.discover = {};

export const discoverErrors: typeof en.discoverErrors = {};
