import { api, type PushDevice } from "@/api/generated";
import { selectIsSignedIn } from "./accountSlice";
import type { AppThunk } from "./createStore";

/**
 * Gives the server this device's token only while notifications can appear: a push that the
 * transport accepts but the device hides would delay an alarm's SMS. The next foreground repeats a failed call.
 */
export const syncPushToken =
    (changedDevice?: PushDevice): AppThunk<Promise<void>> =>
    async (dispatch, getState, { push }) => {
        const isPermitted = (await push.getPermission()) === "granted";
        const pushDevice = isPermitted
            ? (changedDevice ?? (await push.register().catch(() => undefined)))
            : undefined;
        if (!selectIsSignedIn(getState())) {
            return;
        }
        const { registerPushToken, deletePushToken } = api.endpoints;
        if (pushDevice) {
            await dispatch(
                registerPushToken.initiate({ pushDevice }, { track: false }),
            );
        } else if (!isPermitted) {
            await dispatch(
                deletePushToken.initiate(undefined, { track: false }),
            );
        }
    };
