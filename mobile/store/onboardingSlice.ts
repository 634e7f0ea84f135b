import { createSlice } from "@reduxjs/toolkit";

export const onboardingReducer = createSlice({
    name: "onboarding",
    initialState: {},
    reducers: {},
}).reducer;
