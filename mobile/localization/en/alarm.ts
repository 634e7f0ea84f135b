export const alarm = {};

export const alarmErrors = {};
