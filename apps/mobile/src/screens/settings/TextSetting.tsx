import type { Problem } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import type { KeyboardTypeOptions } from "react-native";

import { type IconName, ListRow, resolverOf, TextField } from "../../components";
import { FormSheet } from "./FormSheet";

interface TextSettingProps {
  icon: IconName;
  title: string;
  value: string;
  suffix?: string;
  hint?: string;
  keyboardType?: KeyboardTypeOptions;
  check: (text: string) => Pick<Problem, "message">[];
  onSave: (text: string) => Promise<unknown>;
}

/** A row that shows one typed value, and edits it in a sheet. */
export function TextSetting(props: TextSettingProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={props.icon}
        title={props.title}
        detail={props.value + (props.suffix ?? "")}
        onPress={() => setOpen(true)}
      />
      {open && <Editor {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function Editor({
  title,
  value,
  suffix,
  hint,
  keyboardType,
  check,
  onSave,
  onClose,
}: TextSettingProps & { onClose: () => void }): ReactElement {
  const form = useForm<{ text: string }>({
    defaultValues: { text: value },
    resolver: resolverOf(({ text }) => check(text).map(({ message }) => ({ field: "text", message }))),
  });
  return (
    <FormSheet title={title} form={form} onSave={({ text }) => onSave(text)} onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        label={title}
        suffix={suffix}
        hint={hint}
        keyboardType={keyboardType}
        autoFocus
      />
    </FormSheet>
  );
}
