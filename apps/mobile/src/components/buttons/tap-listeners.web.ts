import type { ViewProps } from "react-native";

import type { TapHandlers } from "./tap-listeners";

/** A mouse sends no touch events. */
export function tapListeners({ onDown, onUp }: TapHandlers): ViewProps {
  return {
    onPointerDown: onDown,
    onPointerUp: ({ nativeEvent }) => onUp(nativeEvent.clientX, nativeEvent.clientY),
  };
}
