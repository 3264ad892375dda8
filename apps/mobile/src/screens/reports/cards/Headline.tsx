import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Tappable } from "../../../components";
import { space } from "../../../theme";

interface HeadlineProps {
  figure: string;
  words: string;
  onPress: () => void;
  /** For words that hold a figure of their own. */
  onPressWords?: () => void;
}

/** A card's leading figure with the words that follow it. */
export function Headline({ figure, words, onPress, onPressWords }: HeadlineProps): ReactElement {
  const after = (
    <AppText variant="supporting" style={styles.text}>
      {words}
    </AppText>
  );
  return (
    <View style={[styles.line, styles.raised]}>
      <Tappable aria-label={`${figure} ${words}`} onPress={onPress} style={[styles.line, styles.target]}>
        <AppText variant="figure" style={styles.text}>
          {figure}
        </AppText>
        {!onPressWords && after}
      </Tappable>
      {onPressWords && (
        <Tappable onPress={onPressWords} style={[styles.line, styles.target]}>
          {after}
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    alignContent: "center",
    columnGap: 6,
  },
  raised: { marginTop: -8 },
  target: { minWidth: space.target, maxWidth: "100%", paddingVertical: 6 },
  text: { maxWidth: "100%" },
});
