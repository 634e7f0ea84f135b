import { baseApi } from "@/api/baseApi";
import type { Services } from "@/services/Services";
import {
    combineReducers,
    configureStore,
    createListenerMiddleware,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";
import { accountReducer } from "./accountSlice";
import { alarmReducer } from "./alarmSlice";
import { chatReducer } from "./chatSlice";
import { discoverReducer } from "./discoverSlice";
import { helplinesReducer } from "./helplinesSlice";
import { meetupsReducer } from "./meetupsSlice";
import { moderationReducer } from "./moderationSlice";
import { onboardingReducer } from "./onboardingSlice";
import { preferencesReducer } from "./preferencesSlice";
import { profileReducer } from "./profileSlice";
import { tokenReducer } from "./tokenSlice";

const rootReducer = combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    token: tokenReducer,
    account: accountReducer,
    preferences: preferencesReducer,
    onboarding: onboardingReducer,
    profile: profileReducer,
    discover: discoverReducer,
    chat: chatReducer,
    moderation: moderationReducer,
    alarm: alarmReducer,
    helplines: helplinesReducer,
    meetups: meetupsReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
    Result,
    RootState,
    Services,
    UnknownAction
>;

/** `rehydration` resolves once the stored state is loaded. Thunks receive `services` as their third argument. */
export function createStore(services: Services) {
    const store = configureStore({
        reducer: rootReducer,
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: services },
                // redux-persist actions carry functions, and upload arguments carry blobs.
                serializableCheck: false,
                immutableCheck: false,
            })
                .prepend(createListenerMiddleware().middleware)
                .concat(baseApi.middleware),
    });
    const persistor = persistStore(store);
    const rehydration = new Promise<void>((resolve) =>
        persistor.subscribe(
            () => persistor.getState().bootstrapped && resolve(),
        ),
    );
    return { store, persistor, rehydration };
}
