import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";

import { colors } from "../../theme";
import { ActionButton } from "../buttons/ActionButton";
import { Sheet } from "../dialogs/Sheet";
import { afterSheetCloses } from "../dialogs/SheetModal";
import { fromPickerDate, PICKER_ZONE, type SystemPickerProps, toPickerDate } from "./system-picker-props";

/** iOS draws its picker in place and reports every turn of a wheel, so it sits in a sheet with Done. */
export function SystemPicker(props: SystemPickerProps): ReactElement {
  const { mode, title, value, onPick, onClose } = props;
  const [date, setDate] = useState(() => toPickerDate(value));
  const finish = (): void =>
    afterSheetCloses(() => {
      onClose();
      void onPick(fromPickerDate(date, props));
    });
  return (
    <Sheet title={title} onClose={onClose} footer={<ActionButton label="Done" onPress={finish} />}>
      <DateTimePicker
        testID="system-picker"
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        themeVariant="light"
        accentColor={colors.navy}
        timeZoneName={PICKER_ZONE}
        value={date}
        onValueChange={(_event, picked) => setDate(picked)}
      />
    </Sheet>
  );
}
