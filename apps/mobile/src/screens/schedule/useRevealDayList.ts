import { type RefObject, useMemo, useRef } from "react";
import type { ScrollView } from "react-native";

/** The day's heading and its first job. */
const LIST_IN_VIEW = 190;

type Region = "page" | "aboveGrid" | "grid";

interface Reveal {
  pageRef: RefObject<ScrollView | null>;
  setHeight: (region: Region, height: number) => void;
  reveal: () => void;
}

/** Scrolls the grid to the top of the page, or further if that would leave the day's list out of sight. */
export function useRevealDayList(gap: number): Reveal {
  const pageRef = useRef<ScrollView>(null);
  // Heights, not positions: a browser reports no layout for a view that has only moved.
  const heights = useRef<Record<Region, number>>({ page: 0, aboveGrid: 0, grid: 0 });
  return useMemo(
    () => ({
      pageRef,
      setHeight: (region, height) => {
        heights.current[region] = height;
      },
      reveal: () => {
        const { page, aboveGrid, grid } = heights.current;
        pageRef.current?.scrollTo({ y: aboveGrid + 2 * gap + Math.max(0, grid + LIST_IN_VIEW - page) });
      },
    }),
    [gap],
  );
}
