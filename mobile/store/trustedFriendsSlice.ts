import { api, type TrustedFriend } from "@/api/generated";
import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";
import type { RootState } from "./createStore";
import { persistSlice } from "./persistence";
import { accountDataCleared } from "./sessionActions";

const friendSchema = z.object({
    id: z.string(),
    name: z.string(),
    phone: z.string(),
    status: z.enum(["sms", "connectionPending", "connected", "optedOut"]),
    // The default applies to state that was stored without this field.
    hasIntroductionFailed: z.boolean().default(false),
    pendingMemberName: z.string().optional(),
}) satisfies z.ZodType<TrustedFriend>;

/** null until the first response. */
const unknownFriends: { items: TrustedFriend[] | null } = { items: null };

/** The friends are stored so that "Text them from my phone" works offline and after the session has expired. */
const friendsSlice = createSlice({
    name: "trustedFriends",
    initialState: unknownFriends,
    reducers: {},
    extraReducers: (builder) =>
        builder
            .addCase(accountDataCleared, () => unknownFriends)
            .addMatcher(
                api.endpoints.listTrustedFriends.matchFulfilled,
                (_state, action) => ({ items: action.payload }),
            ),
});

export const trustedFriendsReducer = persistSlice(friendsSlice.reducer, {
    key: "trustedFriends",
    version: 1,
    schema: z.object({ items: z.array(friendSchema).nullable() }),
});

export const selectStoredFriends = (state: RootState) =>
    state.alarm.friends.items;
