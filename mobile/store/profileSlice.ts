import { createSlice } from "@reduxjs/toolkit";

export const profileReducer = createSlice({
    name: "profile",
    initialState: {},
    reducers: {},
}).reducer;
