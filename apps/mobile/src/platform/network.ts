import NetInfo from "@react-native-community/netinfo";

import { request } from "../api/http";

const PROBE = { method: "GET", path: "/health", timeoutMs: 15_000 } as const;
const NEXT_PROBE_MS = { online: 60_000, offline: 5000 };

/**
 * "Online" means that our own server responds. Netinfo only says whether there is a network: its
 * `isInternetReachable` is Android's view of the internet, which is wrong for a server on the yard's Wi-Fi.
 */
export function watchNetwork(serverUrl: string, onChange: (online: boolean) => void): () => void {
  let probe: AbortController | undefined;
  let nextProbe: ReturnType<typeof setTimeout> | undefined;

  function stopProbing(): void {
    clearTimeout(nextProbe);
    probe?.abort();
    probe = undefined;
  }

  async function probeServer(): Promise<void> {
    if (probe) return;
    clearTimeout(nextProbe);
    probe = new AbortController();
    const { signal } = probe;
    const online = await request({ serverUrl, token: null }, { ...PROBE, signal }).then(
      () => true,
      () => false,
    );
    if (signal.aborted) return;
    probe = undefined;
    nextProbe = setTimeout(() => void probeServer(), NEXT_PROBE_MS[online ? "online" : "offline"]);
    onChange(online);
  }

  // Its own probe goes to Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== false) return void probeServer();
    stopProbing();
    onChange(false);
  });
  return () => {
    unsubscribe();
    stopProbing();
  };
}

/** Probes now, for when a call's outcome contradicts what was last seen. */
export function recheckNetwork(): void {
  NetInfo.refresh().catch(() => undefined);
}
