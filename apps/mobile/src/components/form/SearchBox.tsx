import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconAction } from "../buttons/IconAction";
import { TextBox } from "./TextBox";

interface SearchBoxProps {
  /** What a screen reader says, and the placeholder unless that is given. */
  label: string;
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
}

export const SearchBox = memo(function SearchBox({
  label,
  placeholder = label,
  value,
  onChange,
}: SearchBoxProps): ReactElement {
  return (
    <TextBox
      aria-label={label}
      placeholder={placeholder}
      icon="search"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChange}
      trailing={
        value !== "" && (
          <IconAction icon="x" label="Clear search" onPress={() => onChange("")} style={styles.clear} />
        )
      }
    />
  );
});

const styles = StyleSheet.create({ clear: { marginRight: -12 } });
