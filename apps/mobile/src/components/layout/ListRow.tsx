import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, space } from "../../theme";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import type { IconName } from "../display/icon-set";
import { Tappable, type TappableProps } from "../buttons/Tappable";

interface ListRowProps extends Omit<TappableProps, "children"> {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** A full-width row under a divider, for a flush card or sheet. Without `onPress` it is plain text. */
export function ListRow({ title, detail, icon, trailing, style, ...press }: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={20} />}
      <View style={styles.words}>
        <AppText variant="row">{title}</AppText>
        {detail ? <AppText variant="supporting">{detail}</AppText> : null}
      </View>
      {trailing ?? (press.onPress && <Icon name="chevron-right" color={colors.secondary} />)}
    </>
  );
  if (!press.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Tappable {...press} style={[styles.row, style]}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: space.card,
    paddingVertical: 8,
    marginTop: -1,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  words: { flex: 1, gap: 2 },
});
