import { createSlice } from "@reduxjs/toolkit";

export const helplinesReducer = createSlice({
    name: "helplines",
    initialState: {},
    reducers: {},
}).reducer;
