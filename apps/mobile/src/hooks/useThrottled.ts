import { useEffect, useRef, useState } from "react";

/** Follows a value at once, but no more often than every `pauseMs`. */
export function useThrottled<T>(value: T, pauseMs: number): T {
  const [throttled, setThrottled] = useState(value);
  const shownAt = useRef(0);
  useEffect(() => {
    if (value === throttled) return undefined;
    const show = (): void => {
      shownAt.current = Date.now();
      setThrottled(value);
    };
    const timer = setTimeout(show, pauseMs - Math.min(pauseMs, Math.abs(Date.now() - shownAt.current)));
    return () => clearTimeout(timer);
  }, [value, throttled, pauseMs]);
  return throttled;
}
