/** Stands in for netinfo. `setOnline` tells whoever listens. */
type Listener = (state: { isConnected: boolean; isInternetReachable: boolean }) => void;

const listeners = new Set<Listener>();
let online = true;

export function setOnline(value: boolean): void {
  online = value;
  for (const listener of listeners) listener({ isConnected: online, isInternetReachable: online });
}

export default {
  configure: jest.fn(),
  refresh: jest.fn(async () => undefined),
  addEventListener(listener: Listener): () => void {
    listeners.add(listener);
    listener({ isConnected: online, isInternetReachable: online });
    return () => void listeners.delete(listener);
  },
};
