import Constants from "expo-constants";

/**
 * A build may name its server. Under `npm run phone` it is on the computer that served the app, at the
 * address by which this phone reached it. Otherwise the sign-in screen asks.
 */
export function defaultServerUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT;
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return process.env.EXPO_PUBLIC_API_URL ?? (host && port ? `http://${host}:${port}` : "");
}
