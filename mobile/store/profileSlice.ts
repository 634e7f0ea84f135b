import { api, type OwnProfile } from "@/api/generated";
import {
    createSelector,
    createSlice,
    type PayloadAction,
} from "@reduxjs/toolkit";
import { z } from "zod";
import type { RootState } from "./createStore";
import { persistSlice } from "./persistence";
import {
    applyChange,
    type EditedProfile,
    enqueueChange,
    type ProfileChange,
    profileChangeSchema,
    profileTextSchema,
    visibilitySchema,
} from "./profileChanges";
import { accountDataCleared } from "./sessionActions";

const reviewStatusSchema = z.enum(["pending", "approved", "rejected"]);

const ownProfileSchema = profileTextSchema.extend({
    visibility: visibilitySchema,
    reviewStatus: reviewStatusSchema.optional(),
    rejectionReason: z.string().optional(),
    photos: z.array(
        z.object({
            id: z.string(),
            url: z.string(),
            reviewStatus: reviewStatusSchema,
            rejectionReason: z.string().optional(),
        }),
    ),
}) satisfies z.ZodType<OwnProfile>;

const setupDraftSchema = profileTextSchema.extend({
    visibility: visibilitySchema,
    stepIndex: z.number(),
});

type SetupDraft = z.infer<typeof setupDraftSchema>;

interface ProfileState {
    /** The server's last answer. */
    savedProfile: OwnProfile | null;
    /** In the order of sending. */
    queuedChanges: ProfileChange[];
    setupDraft: SetupDraft;
    /** "waiting" follows a failure that a retry may fix. */
    syncStatus: "idle" | "sending" | "waiting";
}

const emptyProfile: OwnProfile = {
    displayName: "",
    bio: "",
    interests: [],
    visibility: "verified",
    photos: [],
};

const initialState: ProfileState = {
    savedProfile: null,
    queuedChanges: [],
    setupDraft: {
        displayName: "",
        bio: "",
        interests: [],
        visibility: "verified",
        stepIndex: 0,
    },
    syncStatus: "idle",
};

const profileSlice = createSlice({
    name: "profile",
    initialState,
    reducers: {
        setupDraftChanged(state, action: PayloadAction<Partial<SetupDraft>>) {
            Object.assign(state.setupDraft, action.payload);
        },
        profileChangeQueued(state, action: PayloadAction<ProfileChange>) {
            state.queuedChanges = enqueueChange(
                state.queuedChanges,
                action.payload,
            );
        },
        profileChangeAccepted(
            state,
            {
                payload,
            }: PayloadAction<{ changeId: string; profile: OwnProfile }>,
        ) {
            state.savedProfile = payload.profile;
            state.queuedChanges = state.queuedChanges.filter(
                ({ id }) => id !== payload.changeId,
            );
        },
        /** Text and photos stay for the member to correct. Any other change is undone. */
        profileChangeRefused(
            state,
            {
                payload,
            }: PayloadAction<{ changeId: string; refusalCode: string }>,
        ) {
            const change = state.queuedChanges.find(
                ({ id }) => id === payload.changeId,
            );
            if (change?.kind === "text" || change?.kind === "upload") {
                change.refusalCode = payload.refusalCode;
            } else {
                state.queuedChanges = state.queuedChanges.filter(
                    ({ id }) => id !== payload.changeId,
                );
            }
        },
        profileSyncStatusChanged(
            state,
            action: PayloadAction<ProfileState["syncStatus"]>,
        ) {
            state.syncStatus = action.payload;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(accountDataCleared, () => initialState)
            .addMatcher(
                api.endpoints.getOwnProfile.matchFulfilled,
                (state, action) => {
                    state.savedProfile = action.payload;
                },
            ),
});

export const {
    setupDraftChanged,
    profileChangeQueued,
    profileChangeAccepted,
    profileChangeRefused,
    profileSyncStatusChanged,
} = profileSlice.actions;

export const profileReducer = persistSlice(profileSlice.reducer, {
    key: "profile",
    version: 1,
    schema: z.object({
        savedProfile: ownProfileSchema.nullable(),
        queuedChanges: z.array(profileChangeSchema),
        setupDraft: setupDraftSchema,
    }),
});

export const selectSavedProfile = (state: RootState) =>
    state.profile.savedProfile;

export const selectQueuedChanges = (state: RootState) =>
    state.profile.queuedChanges;

export const selectQueuedText = (state: RootState) =>
    selectQueuedChanges(state).find(({ kind }) => kind === "text");

export const selectIsUploadQueued = (state: RootState) =>
    selectQueuedChanges(state).some(
        ({ kind, refusalCode }) => kind === "upload" && !refusalCode,
    );

export const selectNextChange = (state: RootState) =>
    selectQueuedChanges(state).find(({ refusalCode }) => !refusalCode);

export const selectSetupDraft = (state: RootState) => state.profile.setupDraft;

export const selectIsSyncWaiting = (state: RootState) =>
    state.profile.syncStatus === "waiting" &&
    selectNextChange(state) !== undefined;

/** The saved profile with every queued change applied. */
export const selectEditedProfile = createSelector(
    [selectSavedProfile, selectQueuedChanges],
    (savedProfile, queuedChanges) =>
        queuedChanges.reduce<EditedProfile>(
            applyChange,
            savedProfile ?? emptyProfile,
        ),
);
