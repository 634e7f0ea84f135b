import type * as en from "../en/alarm";

export const alarm: typeof en.alarm = {};

export const alarmErrors: typeof en.alarmErrors = {};
