import type { Services } from "@/services/Services";
import { accountDeleted, sessionExpired } from "@/store/sessionActions";
import {
    type BaseQueryFn,
    createApi,
    type FetchArgs,
    fetchBaseQuery,
    type FetchBaseQueryError,
} from "@reduxjs/toolkit/query/react";
import { getErrorCode } from "./errors";

const requestTimeoutMs = 10_000;

/** The part of RootState that requests read. Importing RootState itself would make the store's type circular. */
interface TokenState {
    token: string | null;
}

const sendRequest: BaseQueryFn<
    FetchArgs,
    unknown,
    FetchBaseQueryError
> = async (args, queryApi, extraOptions) => {
    const getToken = () => (queryApi.getState() as TokenState).token;
    const token = getToken();
    const result = await fetchBaseQuery({
        baseUrl: (queryApi.extra as Services).apiUrl,
        timeout: requestTimeoutMs,
        prepareHeaders: (headers) => {
            if (token) {
                headers.set("Authorization", `Bearer ${token}`);
            }
        },
    })(args, queryApi, extraOptions);
    // A late 401 for an earlier token must not end the session that replaced it.
    if (result.error?.status === 401 && token && token === getToken()) {
        queryApi.dispatch(sessionExpired());
        if (getErrorCode(result.error) === "account_deleted") {
            queryApi.dispatch(accountDeleted());
        }
    }
    return result;
};

/** generated.ts injects the endpoints. A mutation invalidates the queries that share one of its OpenAPI tags. */
export const baseApi = createApi({
    baseQuery: sendRequest,
    endpoints: () => ({}),
    // The default waits until no request is pending, so an upload would hold back a friend's alert.
    invalidationBehavior: "immediately",
    refetchOnMountOrArgChange: true,
    refetchOnFocus: true,
    refetchOnReconnect: true,
});
