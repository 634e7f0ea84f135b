export const meetups = {};

export const meetupsErrors = {};
