import { nameKey, searchMatcher, searchText } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { colors, space } from "../../theme";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import type { IconName } from "../display/icon-set";
import { ListRow } from "../layout/ListRow";
import { Sheet, type SheetProps } from "./Sheet";
import { afterSheetCloses } from "./SheetModal";
import { SearchBox } from "../form/SearchBox";

const SEARCH_FROM = 15;

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface ChoiceSheetProps<Value> extends Omit<SheetProps, "children" | "scroll"> {
  choices: readonly Choice<Value>[];
  /** For a list that is not whole: makes one more choice out of what is typed. */
  unlisted?: (typed: string) => Choice<Value>;
  selected?: Value;
  /** Called once the sheet has gone, so it may open another sheet. */
  onChoose: (value: Value) => unknown;
}

/** A list that applies on the tap. A long one gets a search box. */
export function ChoiceSheet<Value>({
  choices,
  unlisted,
  selected,
  onChoose,
  ...sheet
}: ChoiceSheetProps<Value>): ReactElement {
  const choose = (value: Value): void =>
    afterSheetCloses(() => {
      sheet.onClose();
      void onChoose(value);
    });
  return (
    <Sheet {...sheet} scroll={false}>
      <ChoiceList choices={choices} unlisted={unlisted} selected={selected} onChoose={choose} />
    </Sheet>
  );
}

function ChoiceList<Value>({
  choices,
  unlisted,
  selected,
  onChoose,
}: Pick<ChoiceSheetProps<Value>, "choices" | "unlisted" | "selected" | "onChoose">): ReactElement {
  const [search, setSearch] = useState("");
  const wanted = nameKey(search);
  const isFound = searchMatcher(search);
  const found = choices.filter(({ label }) => isFound(searchText(label)));
  if (unlisted && wanted && found.every(({ label }) => nameKey(label) !== wanted))
    found.push(unlisted(search.trim()));
  return (
    <>
      {choices.length >= SEARCH_FROM && (
        <View style={styles.padded}>
          <SearchBox label="Search" value={search} onChange={setSearch} />
        </View>
      )}
      <FlatList
        data={found}
        keyExtractor={({ label }, index) => `${index} ${label}`}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText style={styles.padded}>
            {wanted ? "Nothing matches that search." : "There is nothing to choose from yet."}
          </AppText>
        }
        renderItem={({ item }) => {
          const isChosen = selected !== undefined && item.value === selected;
          return (
            <ListRow
              title={item.label}
              detail={item.detail}
              icon={item.icon}
              aria-current={isChosen}
              accessibilityState={{ selected: isChosen }}
              trailing={isChosen && <Icon name="check" />}
              onPress={() => onChoose(item.value)}
              style={[styles.row, isChosen && styles.chosen]}
            />
          );
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.phone.gutter, paddingBottom: 10 },
  list: { paddingTop: 1, paddingBottom: space.phone.gutter },
  row: { paddingHorizontal: space.phone.gutter },
  chosen: { backgroundColor: colors.selected },
});
