import { showMoney, subtractMoney } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Panel, Tappable } from "../../../components";
import { colors, space, tones } from "../../../theme";
import { ColumnChart } from "../charts/ColumnChart";
import { type Column, periodColumn, UNFINISHED } from "../charts/columns";
import { Meter } from "../charts/Meter";
import { HOW_COUNTED } from "../counting";
import { abbreviateDollars, toDollars } from "../wording";
import { type CardProps, COMPLETED } from "./card-props";
import { Headline } from "./Headline";
import { UnderWayRow } from "./UnderWayRow";

const TITLE = "Quoted against completed";

export function QuotedCard({ report, showJobs }: CardProps): ReactElement {
  const { quotedValue, completedValue } = report.totals;
  const toFinish = showMoney(subtractMoney(quotedValue, completedValue));
  const openCompleted = (): void => showJobs("Completed value", "value", COMPLETED);
  const columns = report.periods.map((period): Column => {
    const [value, whole] = [toDollars(period.completedValue), toDollars(period.quotedValue)];
    return {
      ...periodColumn(period, report),
      value,
      whole,
      figure: abbreviateDollars(value),
      note: whole > value ? `of ${abbreviateDollars(whole)}` : undefined,
      reading: `${showMoney(period.completedValue)} of ${showMoney(period.quotedValue)} quoted`,
    };
  });

  return (
    <Panel title={TITLE} explanation={HOW_COUNTED.quoted}>
      <View style={styles.total}>
        <Headline
          figure={showMoney(completedValue)}
          words={`of ${showMoney(quotedValue)} quoted`}
          onPress={openCompleted}
          onPressWords={() => showJobs("Quoted value", "value", { status: "live" })}
        />
        <Meter
          part={toDollars(completedValue)}
          whole={toDollars(quotedValue)}
          color={tones.good.solid}
          track={UNFINISHED}
          height={12}
        />
        <View style={styles.legend}>
          <Tappable
            aria-label={`Completed: ${showMoney(completedValue)}`}
            onPress={openCompleted}
            style={styles.key}
          >
            <View style={[styles.swatch, styles.done]} />
            <AppText variant="caption">Completed</AppText>
          </Tappable>
          <Tappable
            aria-label={`Still to finish: ${toFinish}`}
            onPress={() => showJobs("Still to finish", "value", { status: "open" })}
            style={styles.key}
          >
            <View style={styles.swatch} />
            <AppText variant="caption" style={styles.words}>
              Still to finish{" "}
              <AppText variant="label" color={colors.navy}>
                {toFinish}
              </AppText>
            </AppText>
          </Tappable>
        </View>
      </View>
      <ColumnChart
        title={TITLE}
        columns={columns}
        tick={abbreviateDollars}
        plotHeight={102}
        onOpen={({ from, to }) => showJobs(TITLE, "quoted", { status: "live", from, to })}
      />
      <AppText variant="caption">
        A job counts whole here, on the day it ends. Schedule shares it over its working days, so its weeks
        differ.
      </AppText>
      <View style={styles.underWay}>
        <UnderWayRow report={report} showJobs={showJobs} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  underWay: { marginHorizontal: -space.card, marginBottom: -space.card, marginTop: "auto" },
  total: { marginBottom: -10 },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
  key: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 5 },
  words: { flexShrink: 1 },
  swatch: {
    width: 10,
    height: 10,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: UNFINISHED.stroke,
    backgroundColor: UNFINISHED.fill,
  },
  done: { borderColor: tones.good.solid, backgroundColor: tones.good.solid },
});
