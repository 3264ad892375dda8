import { type ReactElement, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { PickerButton } from "../../../components";
import { ALL_CLIENTS } from "../wording";
import { ClientSheet } from "./ClientSheet";

interface ClientPickerProps {
  client: string | undefined;
  onChoose: (client: string | undefined) => void;
  style: StyleProp<ViewStyle>;
}

export function ClientPicker({ client, onChoose, style }: ClientPickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const label = client ?? ALL_CLIENTS;
  return (
    <>
      <PickerButton
        active={client !== undefined}
        icon="building-2"
        label={label}
        aria-label={`Client: ${label}`}
        onPress={() => setOpen(true)}
        style={style}
      />
      {open && (
        <ClientSheet
          title="Client"
          first={{ value: "", label: ALL_CLIENTS }}
          selected={client ?? ""}
          onChoose={(name) => onChoose(name || undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
