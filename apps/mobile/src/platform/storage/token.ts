import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const KEY = "sign-in-token";

export function readToken(key = KEY): Promise<string | null> {
  return getItemAsync(key);
}

export function writeToken(token: string | null, key = KEY): Promise<void> {
  return token ? setItemAsync(key, token, { keychainAccessible: AFTER_FIRST_UNLOCK }) : deleteItemAsync(key);
}
