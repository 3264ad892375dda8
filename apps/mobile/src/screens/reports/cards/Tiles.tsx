import { laterDay, LIMITS, type Report, showCount } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText, CountingInfo, Icon, Tappable } from "../../../components";
import { useLayout } from "../../../hooks/useLayout";
import { colors, radii, space, textStyles, tones } from "../../../theme";
import { HOW_COUNTED } from "../counting";
import { isOver, nameRange, showCoverage, showWhole, type Trend, trendOf } from "../wording";
import { type CardProps, COMPLETED } from "./card-props";
import { MEASURE_NAMES, type MeasureName, MEASURES } from "./measures";
import { openCoverage } from "./PhotoQaCard";

interface TileFacts {
  title: string;
  figure: string;
  note: string;
  trend: Trend | null;
  edge: string;
  onPress: () => void;
  /** For a note that holds a figure of its own. */
  onPressNote?: () => void;
}

const EDGES: Record<MeasureName, string> = {
  count: colors.navy,
  value: tones.good.solid,
  poured: tones.info.solid,
};
const TRENDS = {
  up: { icon: "arrow-up", color: tones.good.text, words: ". Up on that" },
  down: { icon: "arrow-down", color: tones.warning.text, words: ". Down on that" },
} as const;
/** A bold digit's width as a share of the font size. */
const DIGIT_WIDTH = 0.66;
const SMALLEST_FIGURE = 15;
const NARROWEST_TILE = 135;

/** Four across, or two, or one: the most that leaves the longest figure whole and legible. */
function fitTiles(
  width: number,
  gap: number,
  longest: number,
  fontScale: number,
): { tileWidth: number; fontSize: number } {
  const fit = (across: number): { tileWidth: number; fontSize: number } => {
    const tileWidth = Math.floor((width - gap * (across - 1)) / across);
    const room = (tileWidth - 2 * space.card) / (longest * DIGIT_WIDTH * fontScale);
    return { tileWidth, fontSize: Math.min(textStyles.figure.fontSize, Math.floor(room)) };
  };
  return (
    [4, 2]
      .map(fit)
      .find(({ tileWidth, fontSize }) => tileWidth >= NARROWEST_TILE && fontSize >= SMALLEST_FIGURE) ?? fit(1)
  );
}

function footnote(report: Report): string {
  if (isOver(report)) return "Values are ex. tax.";
  const state = report.from > report.today ? "has not started" : "is not over";
  return `Values are ex. tax. ${nameRange(report, report.today)} ${state} yet.`;
}

function qaNote({ jobs, covered, concerns }: Report["qa"]): string {
  if (jobs === 0) return "No completed jobs";
  const coverage = `${showWhole(covered)} of ${showCount(jobs, "job")}`;
  return concerns > 0 ? `${coverage}, ${showWhole(concerns)} with a concern` : coverage;
}

export function Tiles({ report, showJobs, width }: CardProps & { width: number }): ReactElement {
  const { gap } = useLayout();
  const { fontScale } = useWindowDimensions();
  const { totals, previous, qa } = report;
  const before = nameRange(previous, report.today);
  const hadJobs = previous.completedCount > 0;
  // The range before may start earlier than any job can, and than a list may ask for.
  const earlier = { ...COMPLETED, from: laterDay(previous.from, LIMITS.firstDay), to: previous.to };

  const tiles = MEASURE_NAMES.map((name): TileFacts => {
    const { title, show, amount } = MEASURES[name];
    return {
      title,
      figure: show(totals),
      note: hadJobs ? `${before}: ${show(previous)}` : `None in ${before}`,
      trend: trendOf(report, amount(totals), amount(previous)),
      edge: EDGES[name],
      onPress: () => showJobs(title, name, COMPLETED),
      onPressNote: hadJobs ? () => showJobs(title, name, earlier) : undefined,
    };
  });
  tiles.push({
    title: "QA coverage",
    figure: showCoverage(qa.covered, qa.jobs),
    note: qaNote(qa),
    trend: null,
    edge: tones[qa.jobs > 0 && qa.covered === qa.jobs && qa.concerns === 0 ? "good" : "warning"].solid,
    onPress: () => openCoverage(showJobs),
  });
  const { tileWidth, fontSize } = fitTiles(
    width,
    gap,
    Math.max(...tiles.map(({ figure }) => figure.length)),
    fontScale,
  );

  return (
    <View style={{ marginBottom: -gap }}>
      <View style={[styles.tiles, { gap }]}>
        {tiles.map((tile) => (
          <Tile key={tile.title} {...tile} width={tileWidth} fontSize={fontSize} />
        ))}
      </View>
      <View style={styles.footnote}>
        <AppText variant="caption" style={styles.fill}>
          {footnote(report)}
        </AppText>
        <CountingInfo title="Totals" explanation={HOW_COUNTED.tiles} />
      </View>
    </View>
  );
}

function Tile({
  title,
  figure,
  note,
  trend,
  edge,
  onPress,
  onPressNote,
  width,
  fontSize,
}: TileFacts & { width: number; fontSize: number }): ReactElement {
  const change = trend && TRENDS[trend];
  const noteLine = (
    <View style={[styles.line, styles.note]}>
      {change && <Icon name={change.icon} size={14} color={change.color} strokeWidth={2.6} />}
      <AppText variant="caption" style={styles.fill}>
        {note.replace(" m³", "\u00a0m³")}
      </AppText>
      {onPressNote && <Icon name="chevron-right" size={16} color={colors.secondary} />}
    </View>
  );
  return (
    // A little under its share, so that a browser's scroll bar does not push a tile onto the next line.
    <View style={[styles.tile, { flexBasis: width * 0.85 }]}>
      <View style={[styles.edge, { backgroundColor: edge }]} />
      <Tappable aria-label={`${title}: ${figure}. ${note}${change?.words ?? ""}`} onPress={onPress}>
        <View style={styles.main}>
          <View style={styles.line}>
            <AppText variant="label" style={styles.fill}>
              {title}
            </AppText>
            <Icon name="chevron-right" size={16} color={colors.secondary} />
          </View>
          <AppText variant="figure" style={{ fontSize }}>
            {figure}
          </AppText>
        </View>
        {!onPressNote && noteLine}
      </Tappable>
      {onPressNote && (
        <Tappable aria-label={`${title} in ${note}`} onPress={onPressNote}>
          {noteLine}
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap" },
  tile: {
    flexGrow: 1,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  main: { gap: 2, paddingHorizontal: space.card, paddingTop: 12, paddingBottom: 4 },
  note: {
    minHeight: space.target,
    marginHorizontal: space.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  edge: { position: "absolute", top: 0, left: 0, right: 0, height: 3 },
  line: { flexDirection: "row", alignItems: "center", gap: 2 },
  fill: { flex: 1 },
  footnote: { flexDirection: "row", alignItems: "center", paddingRight: space.card + 1 },
});
