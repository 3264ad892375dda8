import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform, ScrollView, StyleSheet } from "react-native";
import type { ReactTestInstance } from "react-test-renderer";

import { CalculatorScreen } from "../../src/screens/calculator/CalculatorScreen";
import { renderScreen } from "../support/render";

const ABOVE_TAB_BAR = { x: 0, y: 0, width: 390, height: 780 };
const KEYBOARD = { screenX: 0, screenY: 500, width: 390, height: 344 };

function roomLeftBelow(view: ReactTestInstance | null): number {
  if (!view) return 0;
  const padding = typeof view.type === "string" ? StyleSheet.flatten(view.props.style as object) : undefined;
  return (
    ((padding as { paddingBottom?: number } | undefined)?.paddingBottom ?? 0) + roomLeftBelow(view.parent)
  );
}

test("the Calculator's fields end above the keyboard", async () => {
  await renderScreen(<CalculatorScreen />);
  const page = screen.UNSAFE_getByType(ScrollView);
  fireEvent(page, "layout", { persist: () => undefined, nativeEvent: { layout: ABOVE_TAB_BAR } });
  const event = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
  await act(async () => DeviceEventEmitter.emit(event, { endCoordinates: KEYBOARD }));
  expect(ABOVE_TAB_BAR.height - roomLeftBelow(page)).toBe(KEYBOARD.screenY);
});
