import { capitalise, type Report } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, Tappable } from "../../../components";
import { colors, tones } from "../../../theme";
import { Meter } from "../charts/Meter";
import { showFraction, showWhole } from "../wording";
import type { CardProps } from "./card-props";

const TRACK = { fill: colors.divider };

type StageBarProps = Report["qa"]["stages"][number] & Pick<CardProps, "showJobs">;

/** The jobs that have a stage's photo and those that lack it are two figures, each with its own list. */
export function StageBar({ stage, required, present, showJobs }: StageBarProps): ReactElement {
  const name = capitalise(stage);
  const missing = required - present;
  const tone = required === 0 ? "neutral" : missing === 0 ? "good" : "warning";
  const count = required === 0 ? "Not needed" : showFraction(present, required);
  return (
    <View style={styles.stage}>
      <Tappable
        aria-label={`${name}: ${count}${required === 0 ? "" : " photographed"}`}
        onPress={() => showJobs(`With a ${stage} photo`, "qa", { stage, photo: "present" })}
        style={styles.bar}
      >
        <View style={styles.words}>
          <AppText variant="supporting" color={colors.navy} weight="600">
            {name}
          </AppText>
          <View style={styles.count}>
            {tone === "good" && <Icon name="check" size={13} color={tones.good.text} strokeWidth={2.4} />}
            <AppText variant="label" tone={tone}>
              {count}
            </AppText>
          </View>
        </View>
        <Meter part={present} whole={required} color={tones[tone].solid} track={TRACK} />
      </Tappable>
      {missing === 0 ? (
        <View style={styles.missing} />
      ) : (
        <Tappable
          aria-label={`${name}: ${showWhole(missing)} missing`}
          onPress={() => showJobs(`No ${stage} photo`, "qa", { stage, photo: "missing" })}
          style={[styles.count, styles.missing]}
        >
          <Icon name="triangle-alert" size={13} color={tones.warning.text} strokeWidth={2.4} />
          <AppText variant="label" tone="warning">
            {showWhole(missing)} missing
          </AppText>
          <Icon name="chevron-right" size={16} color={colors.secondary} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: "row", columnGap: 8 },
  /** Held open on every row, so that the bars share one scale. */
  missing: { minWidth: 104, justifyContent: "flex-end" },
  bar: { flex: 1, justifyContent: "center", gap: 5 },
  words: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  count: { flexDirection: "row", alignItems: "center", gap: 3 },
});
