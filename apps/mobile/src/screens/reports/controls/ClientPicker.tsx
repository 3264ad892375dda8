import { LIMITS, type Suggestions } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { SUGGESTIONS_PATH } from "../../../api/jobs";
import { ActionButton, type Choice, ChoiceSheet, PickerButton } from "../../../components";
import { useCached } from "../../../hooks/useCached";
import { ALL_CLIENTS } from "../wording";

interface ClientPickerProps {
  client: string | undefined;
  onChoose: (client: string | undefined) => void;
  style: StyleProp<ViewStyle>;
}

function earlierClient(name: string): Choice<string> {
  return { value: name, label: name, detail: "For an earlier client, type the whole name" };
}

export function ClientPicker({ client, onChoose, style }: ClientPickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { data, error, refresh } = useCached<Suggestions>(SUGGESTIONS_PATH);
  const names = [...(data?.clients ?? [])].sort((a, b) => a.localeCompare(b));
  const label = client ?? ALL_CLIENTS;
  const failure = data ? null : error;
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
      <ChoiceSheet
        visible={open}
        title="Client"
        subtitle={data ? undefined : (failure ?? "Loading your clients…")}
        choices={[{ value: "", label: ALL_CLIENTS }, ...names.map((name) => ({ value: name, label: name }))]}
        unlisted={names.length >= LIMITS.suggestions ? earlierClient : undefined}
        selected={client ?? ""}
        onChoose={(name) => onChoose(name || undefined)}
        onClose={() => setOpen(false)}
        footer={
          failure && <ActionButton variant="outline" icon="refresh-cw" label="Retry" onPress={refresh} />
        }
      />
    </>
  );
}
