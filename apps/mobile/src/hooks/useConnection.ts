import { useStore } from "zustand";

import type { OutboxItem } from "../offline/outbox-item";
import { networkStore } from "../offline/state";
import { useWorkspace } from "./useSession";

export interface ConnectionStatus {
  online: boolean;
  /** Flagged items included. */
  unsentCount: number;
  flaggedCount: number;
}

/** Everything in the Outbox, in the order saved. */
export function useUnsentItems(): OutboxItem[] {
  return useStore(useWorkspace().outbox.store, (state) => state.items);
}

export function useConnection(): ConnectionStatus {
  const online = useStore(networkStore, (state) => state.online);
  const items = useUnsentItems();
  return { online, unsentCount: items.length, flaggedCount: items.filter((item) => item.flag).length };
}
