import type * as Testing from "@testing-library/react-native/pure";
import { Platform } from "react-native";

import { openDialogs } from "./device/date-picker";

/** Turns the open system picker to this wall-clock time and confirms it, or with null backs out. Gives where it began. */
export async function turnPicker(wallTime: string | null): Promise<string> {
  // A relaunch loads the testing library afresh.
  const { act, fireEvent, screen } = require("@testing-library/react-native/pure") as typeof Testing;
  const timestamp = Date.parse(`${wallTime}Z`);
  let began: number;
  if (Platform.OS === "android") {
    const [dialog, ...others] = openDialogs.splice(0);
    if (!dialog || others.length > 0) throw new Error("One dialog should be open");
    began = dialog.options.value;
    const result = wallTime
      ? { action: `${dialog.mode}SetAction`, timestamp }
      : { action: "dismissedAction" };
    await act(async () => dialog.close(result));
  } else {
    const picker = screen.getByTestId("system-picker");
    began = (picker.props as { date: number }).date;
    if (wallTime) fireEvent(picker, "change", { nativeEvent: { timestamp } });
    const button = screen.getAllByRole("button", { name: wallTime ? "Done" : "Close" }).at(-1)!;
    await act(async () => fireEvent.press(button));
  }
  return new Date(began).toISOString().slice(0, 16);
}
