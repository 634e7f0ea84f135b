import { baseApi as api } from "./baseApi";
export const addTagTypes = ["Me"] as const;
const injectedRtkApi = api
    .enhanceEndpoints({
        addTagTypes,
    })
    .injectEndpoints({
        endpoints: (build) => ({
            getMe: build.query<GetMeApiResponse, GetMeApiArg>({
                query: () => ({ url: `/me` }),
                providesTags: ["Me"],
            }),
            requestSignInCode: build.mutation<
                RequestSignInCodeApiResponse,
                RequestSignInCodeApiArg
            >({
                query: (queryArg) => ({
                    url: `/auth/request`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: [],
            }),
            verifySignInCode: build.mutation<
                VerifySignInCodeApiResponse,
                VerifySignInCodeApiArg
            >({
                query: (queryArg) => ({
                    url: `/auth/verify`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: [],
            }),
            revokeSession: build.mutation<
                RevokeSessionApiResponse,
                RevokeSessionApiArg
            >({
                query: () => ({ url: `/auth/session`, method: "DELETE" }),
                invalidatesTags: [],
            }),
            revokeAllSessions: build.mutation<
                RevokeAllSessionsApiResponse,
                RevokeAllSessionsApiArg
            >({
                query: () => ({ url: `/auth/sessions`, method: "DELETE" }),
                invalidatesTags: [],
            }),
            getReadiness: build.query<
                GetReadinessApiResponse,
                GetReadinessApiArg
            >({
                query: () => ({ url: `/healthz` }),
                providesTags: [],
            }),
            getLiveness: build.query<GetLivenessApiResponse, GetLivenessApiArg>(
                {
                    query: () => ({ url: `/livez` }),
                    providesTags: [],
                },
            ),
            openEventSocket: build.query<
                OpenEventSocketApiResponse,
                OpenEventSocketApiArg
            >({
                query: () => ({ url: `/events` }),
                providesTags: [],
            }),
            listHelplines: build.query<
                ListHelplinesApiResponse,
                ListHelplinesApiArg
            >({
                query: () => ({ url: `/helplines` }),
                providesTags: [],
            }),
            getTaxiLink: build.query<GetTaxiLinkApiResponse, GetTaxiLinkApiArg>(
                {
                    query: () => ({ url: `/taxi` }),
                    providesTags: [],
                },
            ),
        }),
        overrideExisting: false,
    });
export { injectedRtkApi as api };
export type GetMeApiResponse = /** status 200 The caller's account. */ Me;
export type GetMeApiArg = void;
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
    body: {
        email: string;
        locale?: Locale;
    };
};
export type VerifySignInCodeApiResponse = /** status 200 The new session. */ {
    /** Send as `Authorization: Bearer <token>`. */
    token: string;
};
export type VerifySignInCodeApiArg = {
    body: {
        email: string;
        /** Spaces are ignored. */
        code: string;
        locale?: Locale;
    };
};
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = void;
export type RevokeAllSessionsApiResponse = unknown;
export type RevokeAllSessionsApiArg = void;
export type GetReadinessApiResponse = unknown;
export type GetReadinessApiArg = void;
export type GetLivenessApiResponse = unknown;
export type GetLivenessApiArg = void;
export type OpenEventSocketApiResponse = unknown;
export type OpenEventSocketApiArg = void;
export type ListHelplinesApiResponse =
    /** status 200 The helplines, in display order. */ Helpline[];
export type ListHelplinesApiArg = void;
export type GetTaxiLinkApiResponse =
    /** status 200 The booking link. The app fills in the position, which therefore never reaches this server. */ {
        /** Holds `{lat}` and `{lng}`. Absent when none is configured. */
        urlTemplate?: string;
    };
export type GetTaxiLinkApiArg = void;
export type Locale = "de" | "en";
export type AccountState = "onboarding" | "underage" | "banned" | "active";
export type IdStatus = "none" | "pending" | "verified" | "failed";
export type Me = {
    id: string;
    email: string;
    locale: Locale;
    accountState: AccountState;
    idStatus: IdStatus;
    trialEndsAt: string;
    /** The trial has ended without verification. */
    isLocked: boolean;
    role: "member" | "moderator";
    hasProfile: boolean;
    age?: number;
    banReason?: string;
    /** The address for appeals and questions. */
    operatorEmail: string;
};
export type Problem = {
    status: number;
    title: string;
    /** Stable identifier that the app maps to user text. */
    code: string;
    /** Technical description for developers. */
    detail: string;
};
export type EventType =
    | "message"
    | "match"
    | "checkin.scan"
    | "alarm"
    | "connection"
    | "meetup"
    | "friend"
    | "account";
export type Event = {
    type: EventType;
    /** The ID of the resource that changed. */
    resourceId: string;
};
export type HelplineText = {
    de: string;
    en: string;
};
export type HelplineDailyHours = {
    openHour: number;
    closeHour: number;
};
export type Helpline = {
    id: string;
    name: string;
    /** Dialled as written. */
    phone: string;
    url?: string;
    description: HelplineText;
    hours: HelplineText;
    dailyHours?: HelplineDailyHours;
};
export const {
    useGetMeQuery,
    useRequestSignInCodeMutation,
    useVerifySignInCodeMutation,
    useRevokeSessionMutation,
    useRevokeAllSessionsMutation,
    useGetReadinessQuery,
    useGetLivenessQuery,
    useOpenEventSocketQuery,
    useListHelplinesQuery,
    useGetTaxiLinkQuery,
} = injectedRtkApi;
