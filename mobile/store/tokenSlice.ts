import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { accountDataCleared, sessionExpired } from "./sessionActions";

/** The in-memory copy of the session token. It is persisted only through TokenStore. */
const tokenSlice = createSlice({
    name: "token",
    initialState: null as string | null,
    reducers: {
        tokenLoaded: (_token, action: PayloadAction<string>) => action.payload,
    },
    extraReducers: (builder) =>
        builder.addMatcher(
            isAnyOf(sessionExpired, accountDataCleared),
            () => null,
        ),
});

export const { tokenLoaded } = tokenSlice.actions;
export const tokenReducer = tokenSlice.reducer;
