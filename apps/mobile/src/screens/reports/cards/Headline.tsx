import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Tappable } from "../../../components";

/** A card's leading figure with the words that follow it. */
export function Headline({
  figure,
  words,
  onPress,
}: {
  figure: string;
  words: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Tappable aria-label={`${figure} ${words}`} onPress={onPress} style={styles.line}>
      <AppText variant="figure" style={styles.part}>
        {figure}
      </AppText>
      <AppText variant="supporting" style={styles.part}>
        {words}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    alignContent: "center",
    columnGap: 6,
    marginTop: -8,
    paddingVertical: 6,
  },
  part: { maxWidth: "100%" },
});
