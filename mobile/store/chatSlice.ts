import { createSlice } from "@reduxjs/toolkit";

export const chatReducer = createSlice({
    name: "chat",
    initialState: {},
    reducers: {},
}).reducer;
