import type * as en from "../en/meetups";

export const meetups: typeof en.meetups = {};

export const meetupsErrors: typeof en.meetupsErrors = {};
