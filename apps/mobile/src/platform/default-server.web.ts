/** The API serves the web build, so it is where the page came from. */
export function defaultServerUrl(): string {
  return window.location.origin;
}
