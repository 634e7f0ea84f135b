import type { RootState } from "./createStore";

/** A hint for retries and banners only: a request is always attempted, whatever the device reports. */
export const selectIsOnline = (state: RootState) => state.api.config.online;

export const selectIsForeground = (state: RootState) =>
    state.api.config.focused;
