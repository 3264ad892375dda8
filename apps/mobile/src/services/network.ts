import NetInfo from "@react-native-community/netinfo";

/**
 * "Online" means that our own server answers. The system's view of the internet would be wrong for a
 * server on the yard's Wi-Fi, and netinfo's default probe goes to Google.
 */
export function watchNetwork(serverUrl: string, onChange: (online: boolean) => void): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) onChange(false);
    else if (typeof isInternetReachable === "boolean") onChange(isInternetReachable);
  });
}

/** Probes now, for when a call's outcome contradicts what was last seen. */
export function recheckNetwork(): void {
  NetInfo.refresh().catch(() => undefined);
}
