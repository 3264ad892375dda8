/** `npm run phone` sets the variable. Without it, the sign-in screen asks for an address. */
export function defaultServerUrl(): string {
  return process.env.EXPO_PUBLIC_API_URL ?? "";
}
