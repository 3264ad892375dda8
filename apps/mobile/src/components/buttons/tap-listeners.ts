import type { ViewProps } from "react-native";

export interface TapHandlers {
  onDown: () => void;
  onUp: (x: number, y: number) => void;
}

/** Props with which a view hears every tap inside it, those in its modals too, without taking any. */
export function tapListeners({ onDown, onUp }: TapHandlers): ViewProps {
  return {
    onTouchStart: onDown,
    onTouchEndCapture: ({ nativeEvent }) => onUp(nativeEvent.pageX, nativeEvent.pageY),
  };
}
