import { useEffect, useState } from "react";

const TYPING_PAUSE_MS = 250;

/** The text as it stood when typing last paused. */
export function useDebounced(text: string): string {
  const [debounced, setDebounced] = useState(text);
  useEffect(() => {
    if (text === debounced) return undefined;
    const timer = setTimeout(() => setDebounced(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, debounced]);
  return debounced;
}
