import { addDays, type WeekView } from "@concrete/domain";
import { useFocusEffect } from "@react-navigation/native";
import { startTransition, useCallback, useDeferredValue, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { weekPath } from "../../../api/schedule";
import { useStoreInView } from "../../../hooks/useInView";
import { useWorkspace } from "../../../hooks/useSession";

/** A week and its cached neighbours, in order. They follow after the week is drawn, and wait for a first visit. */
export function useWeeksAround(week: WeekView): WeekView[] {
  const [visited, setVisited] = useState(false);
  useFocusEffect(useCallback(() => startTransition(() => setVisited(true)), []));

  const paths = [-7, 0, 7].map((days) => weekPath(addDays(week.weekStart, days)));
  const held = useStoreInView(
    useWorkspace().cache.store,
    useShallow(({ entries }) => paths.flatMap((path) => (entries[path]?.data as WeekView | undefined) ?? [])),
  );
  const others = useDeferredValue(held).filter((other) => visited && other.weekStart !== week.weekStart);
  return [week, ...others].sort((a, b) => a.weekStart.localeCompare(b.weekStart));
}
