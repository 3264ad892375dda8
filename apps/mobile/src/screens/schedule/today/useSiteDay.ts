import type { Day, SiteDay } from "@concrete/domain";
import { useEffect } from "react";
import { AppState } from "react-native";

import { siteDayPath } from "../../../api/schedule";
import { type Cached, useCached } from "../../../hooks/useCached";
import { useOnline } from "../../../hooks/useConnection";
import { useScreenFocus } from "../../../hooks/useInView";
import { useWorkspace } from "../../../hooks/useSession";
import { POLL_INTERVAL_MS } from "../../../session/start";

/** A start or a photo raises no alert, so the day is polled while it is in view. */
export function useSiteDay(day: Day): Cached<SiteDay> {
  const path = siteDayPath(day);
  const { cache } = useWorkspace();
  const { isInView } = useScreenFocus();
  const online = useOnline();

  useEffect(() => {
    if (!online) return undefined;
    async function poll(): Promise<void> {
      if (!isInView() || AppState.currentState === "background") return;
      const shown = cache.peek(path);
      await cache.refresh(path);
      // The week and Needs attention would otherwise contradict it.
      if (cache.peek(path) !== shown) cache.invalidate();
    }
    const timer = setInterval(() => void poll(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [cache, path, online, isInView]);

  return useCached<SiteDay>(path);
}
