import { useEffect, useRef, useState } from "react";

/** Follows a value at once, but no more often than every `pauseMs`. */
export function usePaced<T>(value: T, pauseMs: number): T {
  const [paced, setPaced] = useState(value);
  const shownAt = useRef(0);
  useEffect(() => {
    if (value === paced) return undefined;
    const show = (): void => {
      shownAt.current = Date.now();
      setPaced(value);
    };
    const timer = setTimeout(show, pauseMs - Math.min(pauseMs, Math.abs(Date.now() - shownAt.current)));
    return () => clearTimeout(timer);
  }, [value, paced, pauseMs]);
  return paced;
}
