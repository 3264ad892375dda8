import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { List } from "react-native-paper";

import { colors, space, textStyles } from "../../theme";
import type { TappableProps } from "../buttons/Tappable";
import { Icon } from "../display/Icon";
import type { IconName } from "../display/icon-set";

interface ListItemProps extends Omit<TappableProps, "children"> {
  title: string;
  detail?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Paper's list item in the app's type and spacing, with text that wraps. */
export function ListItem({ detail, leading, trailing, style, ...item }: ListItemProps): ReactElement {
  return (
    <List.Item
      {...item}
      description={detail && typeof detail !== "string" ? () => detail : detail}
      left={() => leading}
      right={() => trailing}
      titleNumberOfLines={0}
      descriptionNumberOfLines={0}
      rippleColor={colors.pressed}
      style={styles.item}
      containerStyle={[styles.line, style]}
      contentStyle={styles.words}
      titleStyle={textStyles.row}
      descriptionStyle={textStyles.supporting}
    />
  );
}

interface ListRowProps extends Omit<ListItemProps, "leading"> {
  icon?: IconName;
}

/**
 * A full-width row under a divider, for a flush card or sheet. `trailing` replaces the chevron.
 * Without `onPress` it is plain text.
 */
export function ListRow({ icon, trailing, style, ...item }: ListRowProps): ReactElement {
  const leading = icon && <Icon name={icon} size={20} />;
  if (item.onPress)
    return (
      <ListItem
        role="button"
        {...item}
        leading={leading}
        trailing={trailing ?? <Icon name="chevron-right" color={colors.secondary} />}
        style={[styles.row, style]}
      />
    );
  // Paper marks an item without `onPress` as disabled, which must not reach a button at its end.
  return (
    <View style={[styles.line, styles.plain, styles.row, style]}>
      <ListItem {...item} accessible={false} leading={leading} />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexShrink: 1, paddingVertical: 0, paddingRight: 0 },
  line: { minHeight: space.target, alignItems: "center", gap: 12, marginVertical: 0 },
  plain: { flexDirection: "row", justifyContent: "space-between" },
  words: { gap: 2, paddingLeft: 0, paddingVertical: 8 },
  row: {
    minHeight: 50,
    paddingHorizontal: space.card,
    marginTop: -1,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
