import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Reducer } from "@reduxjs/toolkit";
import {
    createMigrate,
    type MigrationManifest,
    persistReducer,
} from "redux-persist";
import type { z } from "zod";

interface PersistenceOptions<State> {
    /** Each slice has its own storage key, so a damaged one cannot take another with it. */
    key: string;
    /** Raise it, and add the entry to `migrations`, when released state no longer satisfies `schema`. */
    version: number;
    /** Only its fields are stored. Other fields start from the slice's initial state. */
    schema: z.ZodObject & z.ZodType<Partial<State>>;
    migrations?: MigrationManifest;
}

/** Persists a slice. Stored state is migrated, then validated; state that fails validation is not loaded. */
export function persistSlice<State extends object>(
    reducer: Reducer<State>,
    { key, version, schema, migrations = {} }: PersistenceOptions<State>,
) {
    const applyMigrations = createMigrate(migrations);
    return persistReducer(
        {
            key,
            version,
            storage: AsyncStorage,
            whitelist: Object.keys(schema.shape),
            // The default gives up on a slow read after 5 s and then overwrites the stored state.
            timeout: 0,
            migrate: async (storedState, currentVersion) => {
                const migratedState = await applyMigrations(
                    storedState,
                    currentVersion,
                );
                const validState = schema.safeParse(migratedState).data;
                return (
                    migratedState &&
                    validState && {
                        ...validState,
                        _persist: migratedState._persist,
                    }
                );
            },
        },
        reducer,
    );
}
