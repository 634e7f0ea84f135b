import { createSlice } from "@reduxjs/toolkit";

export const venuesReducer = createSlice({
    name: "venues",
    initialState: {},
    reducers: {},
}).reducer;
