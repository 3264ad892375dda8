import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";

import { fromPickerDate, PICKER_ZONE, type SystemPickerProps, toPickerDate } from "./system-picker-props";

/** Android opens its own dialog, and opens it afresh whenever a prop changes, so the first props are kept. */
export function SystemPicker(props: SystemPickerProps): ReactElement {
  const [dialog] = useState(() => (
    <DateTimePicker
      testID="system-picker"
      mode={props.mode}
      firstDayOfWeek={1}
      timeZoneName={PICKER_ZONE}
      value={toPickerDate(props.value)}
      onDismiss={props.onClose}
      onValueChange={(_event, picked) => {
        props.onClose();
        void props.onPick(fromPickerDate(picked, props));
      }}
    />
  ));
  return dialog;
}
