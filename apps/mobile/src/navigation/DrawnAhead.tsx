import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, startTransition, useEffect, useState } from "react";

/** Lets the opening tab draw and refresh first. */
const PAUSE_MS = 1000;

/** Draws a tab from the cache before its first visit, in slices that a tap can interrupt. */
export function DrawnAhead({ children }: { children: ReactNode }): ReactNode {
  const [drawn, setDrawn] = useState(false);
  const isFocused = useIsFocused();
  if (isFocused && !drawn) setDrawn(true);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDrawn(true)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, []);

  return drawn ? children : null;
}
