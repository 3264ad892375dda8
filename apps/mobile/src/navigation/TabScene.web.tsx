import { useIsFocused } from "@react-navigation/native";
import type { CSSProperties, ReactNode } from "react";

const FILL: CSSProperties = { display: "flex", flexDirection: "column", flex: 1, minHeight: 0 };

/** A browser would otherwise let the keyboard reach the tabs that lie behind the open one. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <div style={{ ...FILL, visibility: isFocused ? "visible" : "hidden" }}>{children}</div>;
}
