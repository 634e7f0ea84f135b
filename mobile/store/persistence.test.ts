import AsyncStorage from "@react-native-async-storage/async-storage";
import { legacy_createStore } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";
import { z } from "zod";
import { persistSlice } from "./persistence";

const initialState = { names: [] };

async function loadStoredState(storedFields, storedVersion) {
    const entries = Object.entries({
        ...storedFields,
        _persist: { version: storedVersion },
    }).map(([name, value]) => [name, JSON.stringify(value)]);
    await AsyncStorage.setItem(
        "persist:example",
        JSON.stringify(Object.fromEntries(entries)),
    );
    const reducer = persistSlice((state = initialState) => state, {
        key: "example",
        version: 2,
        schema: z.object({ names: z.array(z.string()) }),
        migrations: {
            2: ({ name, ...state }) => ({ ...state, names: [name] }),
        },
    });
    const store = legacy_createStore(reducer);
    await new Promise((resolve) => {
        const persistor = persistStore(store, null, () =>
            resolve(persistor.flush()),
        );
    });
    return store.getState();
}

test("state of the current version is loaded", async () => {
    expect((await loadStoredState({ names: ["Anna"] }, 2)).names).toEqual([
        "Anna",
    ]);
});

test("state of an earlier version is migrated", async () => {
    expect((await loadStoredState({ name: "Anna" }, 1)).names).toEqual([
        "Anna",
    ]);
});

test("state that fails validation is replaced by the initial state", async () => {
    expect((await loadStoredState({ names: 42 }, 2)).names).toEqual([]);
});
