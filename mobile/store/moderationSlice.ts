import type { OwnReport } from "@/api/generated";
import {
    createAction,
    createSlice,
    type PayloadAction,
} from "@reduxjs/toolkit";
import { accountDataCleared, sessionExpired } from "./sessionActions";

export interface TargetMember {
    id: string;
    /** Absent for a trial preview. */
    name?: string;
}

/** The sheet that follows a one-tap report or block. */
export type MemberActionSheet =
    | { kind: "reportSent"; member: TargetMember; report: OwnReport }
    | {
          kind: "reportFailed" | "blockFailed";
          member: TargetMember;
          error: unknown;
      };

const initialState: { sheet: MemberActionSheet | null } = { sheet: null };

/** Dispatched when the server has stored a block, so that other slices drop what they hold about the member. */
export const memberBlocked = createAction<{ userId: string }>(
    "moderation/memberBlocked",
);

const moderationSlice = createSlice({
    name: "moderation",
    initialState,
    reducers: {
        memberSheetOpened: (
            _state,
            action: PayloadAction<MemberActionSheet>,
        ) => ({ sheet: action.payload }),
        memberSheetClosed: () => initialState,
    },
    extraReducers: (builder) =>
        builder
            .addCase(accountDataCleared, () => initialState)
            .addCase(sessionExpired, () => initialState),
});

export const { memberSheetOpened, memberSheetClosed } = moderationSlice.actions;

export const moderationReducer = moderationSlice.reducer;
