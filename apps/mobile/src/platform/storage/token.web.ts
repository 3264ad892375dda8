/** A browser has no keychain, so the token sits with the site's other data. */
import { openDeviceStore } from "./device-store";

const KEY = "sign-in-token";

export async function readToken(key = KEY): Promise<string | null> {
  return (await openDeviceStore()).readSetting<string>(key);
}

export async function writeToken(token: string | null, key = KEY): Promise<void> {
  await (await openDeviceStore()).writeSetting(key, token);
}
