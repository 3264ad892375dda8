import type { Report } from "@concrete/domain";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { CardList, Panel } from "../../components";
import { useLayout } from "../../hooks/useLayout";
import { useAppNavigation } from "../../navigation/routes";
import type { CardProps } from "./cards/card-props";
import { CompletedCard } from "./cards/CompletedCard";
import { QuantitiesCard } from "./cards/QuantitiesCard";
import { NothingCard } from "./cards/NothingCard";
import { PhotoQaCard } from "./cards/PhotoQaCard";
import { QuotedCard } from "./cards/QuotedCard";
import { StatusCard } from "./cards/StatusCard";
import { Tiles } from "./cards/Tiles";
import { UnderWayRow } from "./cards/UnderWayRow";
import { HOW_COUNTED } from "./counting";
import type { ReportFilters } from "./useReport";
import { CardWidth } from "./useWidth";

const NARROWEST_CARD = 280;
/** The least height of a card, and of all that the first screen holds above the cards. */
const SHORTEST_CARD = 300;
const ABOVE_CARDS = 260;

function cardsOf(card: CardProps, filters: ReportFilters, columns: number, gap: number): ReactElement[] {
  const { report } = card;
  const photos = <PhotoQaCard key="photos" {...card} scope={filters.scope} roomy={columns > 1} />;
  if (report.byStatus.every(({ count }) => count === 0)) {
    const last =
      report.underWay.count > 0 ? (
        <Panel key="underWay" flush title="Work under way" explanation={HOW_COUNTED.underWay}>
          <UnderWayRow {...card} />
        </Panel>
      ) : (
        <NothingCard key="nothing" filters={filters} />
      );
    return report.qa.fixable > 0 ? [photos, last] : [last];
  }

  const completed = <CompletedCard key="completed" {...card} onGroup={filters.chooseGrouping} />;
  const quoted = <QuotedCard key="quoted" {...card} />;
  const status = <StatusCard key="status" {...card} />;
  const quantities = <QuantitiesCard key="quantities" {...card} />;
  if (columns === 1) return [completed, quoted, photos, status, quantities];
  const stacks =
    columns === 2
      ? [
          [completed, status, quantities],
          [quoted, photos],
        ]
      : [[completed, status], [quoted, quantities], [photos]];
  return [
    <View key="columns" style={[styles.columns, { gap }]}>
      {stacks.map((stack, index) => (
        <View key={index} style={[styles.column, { gap }]}>
          {stack}
        </View>
      ))}
    </View>,
  ];
}

interface DashboardProps {
  report: Report | undefined;
  filters: ReportFilters;
  /** What goes above the figures, or in their place. Each needs a key. */
  above: (ReactElement | false)[];
  onRefresh: () => unknown;
}

/** The tab's scrolling body: the tiles, then the cards in as many columns as fit. */
export function Dashboard({ report, filters, above, onRefresh }: DashboardProps): ReactElement {
  const navigation = useAppNavigation();
  const { height, contentWidth, gutter, gap } = useLayout();
  const { fontScale } = useWindowDimensions();
  const width = contentWidth - 2 * gutter;
  const fitting = Math.floor((width + gap) / (NARROWEST_CARD * Math.max(1, fontScale) + gap));
  const columns = Math.min(3, Math.max(1, fitting));
  const card: CardProps | undefined = report && {
    report,
    showJobs: (title, figure, filter) =>
      navigation.navigate("ReportJobs", { title, figure, filter: { ...filters.scope, ...filter } }),
  };
  const top = [...above, card !== undefined && <Tiles key="tiles" {...card} width={width} />];
  return (
    <CardWidth value={Math.round((width + gap) / columns - gap)}>
      <CardList
        cards={[...top, ...(card ? cardsOf(card, filters, columns, gap) : [])]}
        inView={top.filter(Boolean).length + Math.ceil((height - ABOVE_CARDS) / SHORTEST_CARD)}
        onRefresh={onRefresh}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: gap, gap }}
      />
    </CardWidth>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: "row" }, column: { flex: 1 } });
