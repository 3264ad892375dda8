import type { ReactNode } from "react";

/** A phone detaches the tabs that are out of view by itself. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
