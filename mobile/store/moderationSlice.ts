import type { OwnReport } from "@/api/generated";
import {
    createAction,
    createSlice,
    type PayloadAction,
} from "@reduxjs/toolkit";
import type { RootState } from "./createStore";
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

/** A queue, so that a failed block cannot replace a report sheet with unsent text. */
const initialState: { sheets: MemberActionSheet[] } = { sheets: [] };

const isSameSheet = (first: MemberActionSheet, second: MemberActionSheet) =>
    first.kind === second.kind && first.member.id === second.member.id;

/** Dispatched when the server has stored a block, so that other slices drop what they hold about the member. */
export const memberBlocked = createAction<{ userId: string }>(
    "moderation/memberBlocked",
);

const moderationSlice = createSlice({
    name: "moderation",
    initialState,
    reducers: {
        memberSheetOpened(state, action: PayloadAction<MemberActionSheet>) {
            if (
                !state.sheets.some((sheet) =>
                    isSameSheet(sheet, action.payload),
                )
            ) {
                state.sheets.push(action.payload);
            }
        },
        memberSheetClosed(state, action: PayloadAction<MemberActionSheet>) {
            state.sheets = state.sheets.filter(
                (sheet) => !isSameSheet(sheet, action.payload),
            );
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(accountDataCleared, () => initialState)
            .addCase(sessionExpired, () => initialState),
});

export const { memberSheetOpened, memberSheetClosed } = moderationSlice.actions;

export const moderationReducer = moderationSlice.reducer;

export const selectMemberSheets = (state: RootState) => state.moderation.sheets;
