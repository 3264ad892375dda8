import { searchMatcher, searchText } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { ActionButton, ChoiceSheet, TextField } from "../../../components";
import { layout } from "../layout";

const SHOWN = 2;

interface SuggestFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  suggestions: readonly string[];
}

/** Text that is written in or picked: the best matches sit under the input, and the rest open as a list. */
export function SuggestField<Values extends FieldValues>({
  suggestions,
  ...input
}: SuggestFieldProps<Values>): ReactElement {
  const { field } = useController({ control: input.control, name: input.name });
  const [listOpen, setListOpen] = useState(false);
  const typed = String(field.value);
  const isFound = searchMatcher(typed);
  const matches = suggestions.includes(typed) ? [] : suggestions.filter((text) => isFound(searchText(text)));
  return (
    <View style={layout.stack}>
      <TextField {...input} autoCorrect={false} />
      {matches.length > 0 && (
        <View style={layout.wrap}>
          {matches.slice(0, SHOWN).map((text) => (
            <ActionButton
              key={text}
              variant="outline"
              label={text}
              onPress={() => field.onChange(text)}
              style={styles.suggestion}
            />
          ))}
          {matches.length > SHOWN && (
            <ActionButton
              variant="link"
              label="More"
              aria-label={`More choices: ${input.label}`}
              onPress={() => setListOpen(true)}
            />
          )}
        </View>
      )}
      {listOpen && (
        <ChoiceSheet
          title={input.label}
          choices={matches.map((text) => ({ value: text, label: text }))}
          onChoose={field.onChange}
          onClose={() => setListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ suggestion: { maxWidth: "100%" } });
