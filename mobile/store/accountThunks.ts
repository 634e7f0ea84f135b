import { api } from "@/api/generated";
import { format } from "date-fns/format";
import type { AppThunk } from "./createStore";

export class BrowserUnavailableError extends Error {}

/** Starts an ID check and resolves when the provider's page returns to the app or is closed. */
export const runIdCheck =
    (): AppThunk<Promise<void>> =>
    async (dispatch, _getState, { links }) => {
        const { url, returnUrl } = await dispatch(
            api.endpoints.startVerification.initiate(),
        ).unwrap();
        try {
            await links.openBrowserSession(url, returnUrl);
        } catch (cause) {
            throw new BrowserUnavailableError("openBrowserSession failed", {
                cause,
            });
        }
        dispatch(api.util.invalidateTags(["Me"]));
    };

/** Downloads the member's data and offers it in the share sheet. */
export const shareAccountExport =
    (): AppThunk<Promise<void>> =>
    async (dispatch, _getState, { fileShare }) => {
        const accountExport = await dispatch(
            api.endpoints.exportAccount.initiate(undefined, {
                subscribe: false,
                forceRefetch: true,
            }),
        ).unwrap();
        await fileShare.shareJsonFile(
            `isara-${format(Date.now(), "yyyy-MM-dd")}.json`,
            JSON.stringify(accountExport, null, 2),
        );
    };
