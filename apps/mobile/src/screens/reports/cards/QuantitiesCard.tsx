import { CONCRETE_SHAPES, showCount, showM3 } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, type IconName, Panel, Tappable } from "../../../components";
import { useAppNavigation } from "../../../navigation/routes";
import { colors, radii, space, type Tone, tones } from "../../../theme";
import { QUANTITIES, showQuantityOf } from "../../measurements/quantities";
import { Meter } from "../charts/Meter";
import { HOW_COUNTED } from "../counting";
import { FigureRow } from "../lists/FigureRow";
import { rowStyles } from "../lists/row-styles";
import { type CardProps, COMPLETED } from "./card-props";

export function QuantitiesCard({ report, showJobs }: CardProps): ReactElement {
  const navigation = useAppNavigation();
  const { totals, overruns, unmeasuredCount } = report;
  const bars = [
    {
      label: "Poured",
      m3: totals.pouredM3,
      color: colors.navy,
      onPress: () => showJobs("Concrete poured", "poured", COMPLETED),
    },
    {
      label: "Booked",
      m3: totals.bookedM3,
      color: colors.lightBlue,
      onPress: () => showJobs("Concrete booked", "booked", COMPLETED),
    },
  ];
  return (
    <Panel flush title="Quantities" explanation={HOW_COUNTED.quantities}>
      <View style={styles.claims}>
        {CONCRETE_SHAPES.map((shape) => {
          const { title } = QUANTITIES[shape];
          const figure = showQuantityOf(shape, totals);
          return (
            <Tappable
              key={shape}
              aria-label={`${title}: ${figure}`}
              onPress={() => showJobs(title, shape, { shape })}
              style={styles.claim}
            >
              <AppText variant="caption">{title}</AppText>
              <AppText variant="section">{figure}</AppText>
            </Tappable>
          );
        })}
      </View>
      {bars.map(({ label, m3, color, onPress }) => (
        <Tappable key={label} aria-label={`${label}: ${showM3(m3)}`} onPress={onPress} style={styles.volume}>
          <View style={styles.spread}>
            <AppText variant="supporting" color={colors.navy} weight="600">
              {label}
            </AppText>
            <AppText variant="section">{showM3(m3)}</AppText>
          </View>
          <Meter
            part={m3}
            whole={Math.max(totals.pouredM3, totals.bookedM3)}
            color={color}
            track={TRACK}
            height={12}
          />
        </Tappable>
      ))}
      <NoteRow
        icon="shovel"
        words="Spoil dug out, not concrete"
        figure={showM3(totals.spoilM3)}
        onPress={() => showJobs("Spoil", "spoil", COMPLETED)}
      />
      {unmeasuredCount > 0 && (
        <NoteRow
          icon="ruler"
          tone="warning"
          words="Not measured, so not in poured"
          figure={showCount(unmeasuredCount, "job")}
          onPress={() => showJobs("Not measured", "unmeasured", { unmeasured: true })}
        />
      )}
      {overruns.count === 0 ? (
        totals.bookedM3 > 0 && (
          <View style={[rowStyles.row, styles.band]}>
            <AppText variant="supporting">No measured job booked more than it needed.</AppText>
          </View>
        )
      ) : (
        <Tappable
          onPress={() => showJobs("Concrete overruns", "overrun", { overrun: true })}
          style={[rowStyles.row, styles.band]}
        >
          <View style={[styles.spread, styles.fill]}>
            <AppText variant="label" color={colors.navy}>
              Largest overruns
            </AppText>
            <AppText variant="caption">
              {showCount(overruns.count, "job")}, {showM3(overruns.totalM3)} over
            </AppText>
          </View>
          <Icon name="chevron-right" size={16} color={colors.secondary} />
        </Tappable>
      )}
      {overruns.largest.map((job) => (
        <FigureRow
          brief
          key={job.id}
          job={job}
          figure="overrun"
          onPress={() => navigation.navigate("JobSheet", { jobId: job.id, section: "materials" })}
        />
      ))}
    </Panel>
  );
}

interface NoteRowProps {
  icon: IconName;
  words: string;
  figure: string;
  tone?: Tone;
  onPress: () => void;
}

function NoteRow({ icon, words, figure, tone, onPress }: NoteRowProps): ReactElement {
  return (
    <Tappable aria-label={`${words}: ${figure}`} onPress={onPress} style={rowStyles.row}>
      <Icon name={icon} size={16} color={tone ? tones[tone].text : colors.secondary} />
      <AppText variant="supporting" tone={tone} style={styles.fill}>
        {words}
      </AppText>
      <AppText variant="section" tone={tone} align="right" style={rowStyles.figure}>
        {figure}
      </AppText>
    </Tappable>
  );
}

const TRACK = { fill: colors.muted };

const styles = StyleSheet.create({
  claims: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 6,
    paddingHorizontal: space.card,
    paddingBottom: 12,
  },
  claim: { flexGrow: 1, gap: 2, padding: 8, borderRadius: radii.control, backgroundColor: colors.tint },
  volume: { gap: 4, paddingHorizontal: space.card, paddingBottom: 12 },
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
  band: { minHeight: space.target, backgroundColor: colors.tint },
  fill: { flex: 1 },
});
