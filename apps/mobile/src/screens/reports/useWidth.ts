import { createContext, useContext, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import { space } from "../../theme";

/** A card's padding and border, on both sides. */
export const CARD_INSET = 2 * (space.card + 1);

/** How wide the card around a view is expected to be. By default, as on a common phone. */
export const CardWidth = createContext(358);

/**
 * A view's width, and the `onLayout` that measures it. Until then it is that of the card less `inset`, so
 * that the first frame is seldom drawn twice. A hidden screen reports 0, which is ignored.
 */
export function useWidth(inset = 0): [number, (event: LayoutChangeEvent) => void] {
  const expected = useContext(CardWidth) - inset;
  const [width, setWidth] = useState(expected);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
