import { baseApi } from "@/api/baseApi";
import { getErrorCode } from "@/api/errors";
import { api, type Me } from "@/api/generated";
import {
    accountLoaded,
    selectIsAccountDeleted,
    selectMe,
} from "./accountSlice";
import { selectHasUnsentAlarm } from "./alarmSlice";
import type { AppThunk } from "./createStore";
import { accountDataCleared, sessionExpired } from "./sessionActions";
import { tokenLoaded } from "./tokenSlice";

const sessionApi = baseApi.injectEndpoints({
    endpoints: (build) => ({
        getAccountOfToken: build.mutation<Me, string>({
            query: (token) => ({
                url: "/me",
                headers: { Authorization: `Bearer ${token}` },
            }),
        }),
    }),
});

/** Loads the token at launch, after the stored state. */
export const restoreSession =
    (): AppThunk<Promise<void>> =>
    async (dispatch, getState, { tokenStore }) => {
        if (selectIsAccountDeleted(getState())) {
            return;
        }
        // The iOS keychain survives a reinstall, so a token without a stored account is ignored.
        const token = selectMe(getState()) && (await tokenStore.readToken());
        if (token) {
            dispatch(tokenLoaded(token));
        }
    };

/** Activates a new token only after another member's stored data is gone, so her queues are never sent with it. */
export const startSession =
    (token: string): AppThunk<Promise<void>> =>
    async (dispatch, getState, { tokenStore }) => {
        const me = await dispatch(
            sessionApi.endpoints.getAccountOfToken.initiate(token, {
                track: false,
            }),
        ).unwrap();
        if (selectMe(getState())?.id !== me.id) {
            await dispatch(clearSession());
        }
        await tokenStore.writeToken(token);
        dispatch(accountLoaded(me));
        dispatch(tokenLoaded(token));
    };

/** Removes the token and the member's data from this device. */
export const clearSession =
    (): AppThunk<Promise<void>> =>
    async (dispatch, _getState, { tokenStore, fileShare, photos }) => {
        dispatch(accountDataCleared());
        dispatch(baseApi.util.resetApiState());
        await tokenStore.deleteToken();
        fileShare.deleteSharedFiles();
        await photos.clearImageCache();
    };

/** Revokes this device's session, or all of the member's. Rejects, and keeps the session, if the server did not revoke it. */
export const signOut =
    (scope: "device" | "everywhere"): AppThunk<Promise<void>> =>
    async (dispatch, getState) => {
        const { revokeSession, revokeAllSessions } = api.endpoints;
        const endpoint = scope === "device" ? revokeSession : revokeAllSessions;
        const { error } = await dispatch(endpoint.initiate());
        const isAlreadyRevoked =
            scope === "device" && getErrorCode(error) === "unauthenticated";
        if (error && !isAlreadyRevoked) {
            throw error;
        }
        // An alarm raised during the request must stay queued until the member signs in again.
        if (selectHasUnsentAlarm(getState())) {
            dispatch(sessionExpired());
            return;
        }
        await dispatch(clearSession());
    };
