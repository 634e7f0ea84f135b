import type { TokenStore } from "@/services/tokenStore/TokenStore";
import AsyncStorage from "@react-native-async-storage/async-storage";

const key = "fakeKeychain";

/** Keeps the token in AsyncStorage, so that it survives a reload of the preview and a relaunch in a test. */
export class FakeTokenStore implements TokenStore {
    readToken = () => AsyncStorage.getItem(key);
    writeToken = (token: string) => AsyncStorage.setItem(key, token);
    deleteToken = () => AsyncStorage.removeItem(key);
}
