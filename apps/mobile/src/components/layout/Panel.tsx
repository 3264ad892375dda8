import { memo, type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors, radii, space } from "../../theme";
import { ActionButton } from "../buttons/ActionButton";
import { AppText } from "../display/AppText";
import { IconAction } from "../buttons/IconAction";
import { Sheet } from "../dialogs/Sheet";

/** One paragraph, or several. */
type Explanation = string | readonly string[];

interface PanelProps extends ViewProps {
  title?: string;
  /** Adds the (i) button, which opens this under "How this is counted". */
  explanation?: Explanation;
  /** Sits at the right of the title. */
  aside?: ReactNode;
  /** Lets rows run to the card's edges. */
  flush?: boolean;
}

export function Panel({
  title,
  explanation,
  aside,
  flush,
  style,
  children,
  ...rest
}: PanelProps): ReactElement {
  const hasTitle = title !== undefined;
  return (
    <View {...rest} style={[styles.card, style]}>
      {hasTitle && (
        <View style={styles.header}>
          <AppText variant="section" heading={2} style={styles.title}>
            {title}
          </AppText>
          {aside}
          {explanation !== undefined && <CountingInfo title={title} explanation={explanation} />}
        </View>
      )}
      <View style={[styles.body, !flush && styles.padded, hasTitle && styles.underTitle]}>{children}</View>
    </View>
  );
}

export const CountingInfo = memo(function CountingInfo({
  title,
  explanation,
}: {
  title: string;
  explanation: Explanation;
}): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconAction
        icon="info"
        label={`How this is counted: ${title}`}
        onPress={() => setOpen(true)}
        style={styles.info}
      />
      {open && (
        <Sheet
          title="How this is counted"
          subtitle={title}
          onClose={close}
          footer={<ActionButton label="Got it" onPress={close} />}
        >
          {[explanation].flat().map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Sheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  header: {
    minHeight: space.target,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: space.card,
  },
  title: { flex: 1, paddingVertical: 6 },
  info: { marginRight: -space.card },
  body: { flexGrow: 1 },
  padded: { padding: space.card, gap: 10 },
  underTitle: { paddingTop: 0 },
});
