import { createSlice } from "@reduxjs/toolkit";

export const discoverReducer = createSlice({
    name: "discover",
    initialState: {},
    reducers: {},
}).reducer;
