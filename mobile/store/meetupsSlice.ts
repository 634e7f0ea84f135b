import { createSlice } from "@reduxjs/toolkit";

export const meetupsReducer = createSlice({
    name: "meetups",
    initialState: {},
    reducers: {},
}).reducer;
