/** A browser has no keychain, so the token sits with the site's other data. */
import { openDeviceStore } from "./device-store";

const KEY = "sign-in-token";

export async function readToken(): Promise<string | null> {
  return (await openDeviceStore()).readSetting<string>(KEY);
}

export async function writeToken(token: string | null): Promise<void> {
  await (await openDeviceStore()).writeSetting(KEY, token);
}
