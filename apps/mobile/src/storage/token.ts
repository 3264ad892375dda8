import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const KEY = "sign-in-token";

export function readToken(): Promise<string | null> {
  return getItemAsync(KEY);
}

export function writeToken(token: string | null): Promise<void> {
  return token ? setItemAsync(KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK }) : deleteItemAsync(KEY);
}
