import { useStore } from "zustand";

import type { OutboxItem } from "../offline/outbox/outbox-item";
import { networkStore } from "../session/state";
import { useStoreInView } from "./useInView";
import { useWorkspace } from "./useSession";

export interface ConnectionStatus {
  online: boolean;
  /** Flagged items included. */
  unsentCount: number;
  flaggedCount: number;
}

/** Everything in the Outbox, in the order saved. */
export function useUnsentItems(): OutboxItem[] {
  return useStoreInView(useWorkspace().outbox.store, (state) => state.items);
}

export function useOnline(): boolean {
  return useStore(networkStore, (state) => state.online);
}

export function useConnection(): ConnectionStatus {
  const online = useOnline();
  const items = useUnsentItems();
  return { online, unsentCount: items.length, flaggedCount: items.filter((item) => item.flag).length };
}
