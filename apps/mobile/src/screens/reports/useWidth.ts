import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** That of a card's content on a common phone, until the real width is known. */
const FIRST_GUESS = 332;

/** A view's width, and the `onLayout` that measures it. A hidden screen reports 0, which is ignored. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(FIRST_GUESS);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
