import * as SecureStore from "expo-secure-store";
import type { TokenStore } from "./TokenStore";

const key = "sessionToken";
// An alarm retry must be able to read the token while the phone is locked.
const options = {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const nativeTokenStore: TokenStore = {
    readToken: () => SecureStore.getItemAsync(key, options),
    writeToken: (token) => SecureStore.setItemAsync(key, token, options),
    deleteToken: () => SecureStore.deleteItemAsync(key, options),
};
