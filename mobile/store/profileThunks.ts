import { baseApi } from "@/api/baseApi";
import { getErrorCode, isPermanentError } from "@/api/errors";
import {
    api,
    type OwnPhoto,
    type OwnProfile,
    type ProfileVisibility,
} from "@/api/generated";
import { selectIsSignedIn, selectMe } from "./accountSlice";
import type { AppThunk } from "./createStore";
import type { ProfileChange, ProfileText } from "./profileChanges";
import {
    profileChangeAccepted,
    profileChangeQueued,
    profileChangeRefused,
    profileSyncStatusChanged,
    selectEditedProfile,
    selectNextChange,
} from "./profileSlice";

const maxPhotoCount = 6;

const uploadTimeoutMs = 120_000;
const uploadCacheKey = "photoUpload";
const untracked = { track: false };

const syncApi = baseApi.injectEndpoints({
    endpoints: (build) => ({
        // The generated uploadPhoto endpoint would send its fields as JSON.
        uploadPhotoForm: build.mutation<OwnPhoto, { id: string; photo: Blob }>({
            query: ({ id, photo }) => {
                const body = new FormData();
                body.append("id", id);
                body.append("photo", photo);
                return {
                    url: "/photos",
                    method: "POST",
                    body,
                    timeout: uploadTimeoutMs,
                };
            },
        }),
        // A mutation, so that it never joins a getOwnProfile request that began before the change.
        reloadOwnProfile: build.mutation<OwnProfile, void>({
            query: () => ({ url: "/me/profile" }),
        }),
    }),
});

export const saveProfileText =
    (text: ProfileText): AppThunk =>
    (dispatch, _getState, { generateId }) => {
        dispatch(profileChangeQueued({ kind: "text", id: generateId(), text }));
    };

/** Aborts a running upload, which could otherwise keep the profile visible for `uploadTimeoutMs`. The upload stays queued. */
export const saveVisibility =
    (visibility: ProfileVisibility): AppThunk =>
    (dispatch, _getState, { generateId }) => {
        dispatch(
            profileChangeQueued({
                kind: "visibility",
                id: generateId(),
                visibility,
            }),
        );
        dispatch(
            syncApi.util.getRunningMutationThunk(
                "uploadPhotoForm",
                uploadCacheKey,
            ),
        )?.abort();
    };

/** Lets the member fill her free photo slots. Returns how many of her choices could not be read. */
export const addPhotos =
    (): AppThunk<Promise<number>> =>
    async (dispatch, getState, { generateId, photos }) => {
        const freeSlotCount =
            maxPhotoCount - selectEditedProfile(getState()).photos.length;
        const { fileNames, unreadableCount } =
            await photos.pickPhotos(freeSlotCount);
        for (const fileName of fileNames) {
            dispatch(
                profileChangeQueued({
                    kind: "upload",
                    id: generateId(),
                    fileName,
                }),
            );
        }
        return unreadableCount;
    };

/** Also for a queued upload, which may have reached the server without an answer. */
export const deletePhoto =
    (photoId: string): AppThunk =>
    (dispatch, _getState, { generateId }) => {
        dispatch(
            profileChangeQueued({
                kind: "deletion",
                id: generateId(),
                photoId,
            }),
        );
    };

export const movePhoto =
    (photoId: string, targetIndex: number): AppThunk =>
    (dispatch, getState, { generateId }) => {
        const photoIds = selectEditedProfile(getState())
            .photos.map(({ id }) => id)
            .filter((id) => id !== photoId);
        photoIds.splice(targetIndex, 0, photoId);
        dispatch(
            profileChangeQueued({
                kind: "order",
                id: generateId(),
                photoIds: photoIds.slice(0, maxPhotoCount),
            }),
        );
    };

/** Sends the queued changes one at a time, until the queue is empty or a retry is needed. */
export const syncProfile =
    (): AppThunk<Promise<void>> => async (dispatch, getState) => {
        if (getState().profile.syncStatus === "sending") {
            return;
        }
        const accountId = selectMe(getState())?.id;
        const isSameAccount = () => selectMe(getState())?.id === accountId;
        let change;
        while (
            selectIsSignedIn(getState()) &&
            (change = selectNextChange(getState()))
        ) {
            dispatch(profileSyncStatusChanged("sending"));
            const outcome = await dispatch(attemptChange(change));
            if (!isSameAccount()) {
                return;
            }
            if (outcome) {
                dispatch(outcome);
            } else if (selectNextChange(getState())?.id === change.id) {
                dispatch(profileSyncStatusChanged("waiting"));
                return;
            }
        }
        dispatch(profileSyncStatusChanged("idle"));
    };

type Outcome = ReturnType<
    typeof profileChangeAccepted | typeof profileChangeRefused
>;

/** Returns the action that settles `change`, or undefined when it must be retried. */
const attemptChange =
    (change: ProfileChange): AppThunk<Promise<Outcome | undefined>> =>
    async (dispatch) => {
        try {
            const request = dispatch(sendChange(change));
            if (!request) {
                return profileChangeRefused({
                    changeId: change.id,
                    refusalCode: "photo_damaged",
                });
            }
            await request.unwrap();
            const profile = await dispatch(
                syncApi.endpoints.reloadOwnProfile.initiate(
                    undefined,
                    untracked,
                ),
            ).unwrap();
            return profileChangeAccepted({ changeId: change.id, profile });
        } catch (error) {
            return isPermanentError(error)
                ? profileChangeRefused({
                      changeId: change.id,
                      refusalCode: getErrorCode(error),
                  })
                : undefined;
        }
    };

/** Every request is idempotent. Returns undefined when the file of an upload is gone. */
const sendChange =
    (
        change: ProfileChange,
    ): AppThunk<{ unwrap(): Promise<unknown> } | undefined> =>
    (dispatch, getState, { photos }) => {
        const { endpoints } = api;
        const { visibility } = selectEditedProfile(getState());
        switch (change.kind) {
            case "text":
                return dispatch(
                    endpoints.saveOwnProfile.initiate(
                        { profileInput: { ...change.text, visibility } },
                        untracked,
                    ),
                );
            case "visibility":
                return dispatch(
                    endpoints.saveProfileVisibility.initiate(
                        { body: { visibility } },
                        untracked,
                    ),
                );
            case "deletion":
                return dispatch(
                    endpoints.deletePhoto.initiate(
                        { id: change.photoId },
                        untracked,
                    ),
                );
            case "order":
                return dispatch(
                    endpoints.reorderPhotos.initiate(
                        { body: { photoIds: change.photoIds } },
                        untracked,
                    ),
                );
            case "upload": {
                const photo = photos.readPhoto(change.fileName);
                return (
                    photo &&
                    dispatch(
                        syncApi.endpoints.uploadPhotoForm.initiate(
                            { id: change.id, photo },
                            { ...untracked, fixedCacheKey: uploadCacheKey },
                        ),
                    )
                );
            }
        }
    };
