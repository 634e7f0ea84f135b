import { createSlice } from "@reduxjs/toolkit";

export const alarmReducer = createSlice({
    name: "alarm",
    initialState: {},
    reducers: {},
}).reducer;
