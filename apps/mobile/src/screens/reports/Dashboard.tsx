import type { Report } from "@concrete/domain";
import { Fragment, memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Panel } from "../../components";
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

/** The tiles, then the cards in as many columns as fit. */
export const Dashboard = memo(function Dashboard({
  report,
  filters,
}: {
  report: Report;
  filters: ReportFilters;
}): ReactElement {
  const navigation = useAppNavigation();
  const { contentWidth, gutter, gap } = useLayout();
  const { fontScale } = useWindowDimensions();
  const width = contentWidth - 2 * gutter;
  const columns = Math.floor((width + gap) / (NARROWEST_CARD * Math.max(1, fontScale) + gap));
  const card: CardProps = {
    report,
    showJobs: (title, figure, filter) =>
      navigation.navigate("ReportJobs", { title, figure, filter: { ...filters.scope, ...filter } }),
  };

  const tiles = <Tiles {...card} width={width} />;
  const photos = <PhotoQaCard {...card} scope={filters.scope} roomy={columns > 1} />;
  if (report.byStatus.every(({ count }) => count === 0)) {
    return (
      <>
        {tiles}
        {report.qa.fixable > 0 && photos}
        {report.underWay.count > 0 ? (
          <Panel flush title="Work under way" explanation={HOW_COUNTED.underWay}>
            <UnderWayRow {...card} />
          </Panel>
        ) : (
          <NothingCard filters={filters} />
        )}
      </>
    );
  }

  const completed = <CompletedCard {...card} onGroup={filters.chooseGrouping} />;
  const quoted = <QuotedCard {...card} />;
  const status = <StatusCard {...card} />;
  const quantities = <QuantitiesCard {...card} />;
  const stack = (...cards: ReactNode[]): ReactElement => (
    <View style={[columns > 1 && styles.column, { gap }]}>
      {cards.map((content, index) => (
        <Fragment key={index}>{content}</Fragment>
      ))}
    </View>
  );
  return (
    <CardWidth value={Math.round((width + gap) / Math.min(3, Math.max(1, columns)) - gap)}>
      {tiles}
      {columns <= 1 && stack(completed, quoted, photos, status, quantities)}
      {columns === 2 && (
        <View style={[styles.columns, { gap }]}>
          {stack(completed, status, quantities)}
          {stack(quoted, photos)}
        </View>
      )}
      {columns > 2 && (
        <View style={[styles.columns, { gap }]}>
          {stack(completed, status)}
          {stack(quoted, quantities)}
          {stack(photos)}
        </View>
      )}
    </CardWidth>
  );
});

const styles = StyleSheet.create({ columns: { flexDirection: "row" }, column: { flex: 1 } });
