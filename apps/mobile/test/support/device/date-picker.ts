/** The native side of Android's date and time dialogs. On iOS the picker is a view, which tests fire events at. */
interface OpenDialog {
  mode: "date" | "time";
  options: { value: number; timeZoneName: string };
  close: (result: { action: string; timestamp?: number; utcOffset?: number }) => void;
}

export const openDialogs: OpenDialog[] = [];

function dialogModule(mode: OpenDialog["mode"]): object {
  return {
    open: (options: OpenDialog["options"]) =>
      new Promise((close) => openDialogs.push({ mode, options, close })),
    dismiss: async () => false,
  };
}

export const datePickerModules = {
  RNCDatePicker: dialogModule("date"),
  RNCTimePicker: dialogModule("time"),
  RNCMaterialDatePicker: dialogModule("date"),
  RNCMaterialTimePicker: dialogModule("time"),
};
