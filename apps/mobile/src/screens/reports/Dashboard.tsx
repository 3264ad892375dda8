import type { Report } from "@concrete/domain";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { useAppNavigation } from "../../navigation/routes";
import type { CardProps } from "./cards/card-props";
import { CompletedCard } from "./cards/CompletedCard";
import { ConcreteCard } from "./cards/ConcreteCard";
import { NothingCard } from "./cards/NothingCard";
import { PhotoQaCard } from "./cards/PhotoQaCard";
import { QuotedCard } from "./cards/QuotedCard";
import { StatusCard } from "./cards/StatusCard";
import { Tiles } from "./cards/Tiles";
import type { ReportView } from "./useReport";

const NARROWEST_CARD = 280;

/** The tiles, then the cards in as many columns as fit. */
export function Dashboard({ report, view }: { report: Report; view: ReportView }): ReactElement {
  const navigation = useAppNavigation();
  const { contentWidth, gutter, gap } = useLayout();
  const { fontScale } = useWindowDimensions();
  const width = contentWidth - 2 * gutter;
  const columns = Math.floor((width + gap) / (NARROWEST_CARD * Math.max(1, fontScale) + gap));
  const card: CardProps = {
    report,
    openJobs: (title, figure, filter) =>
      navigation.navigate("ReportJobs", { title, figure, filter: { ...view.scope, ...filter } }),
  };

  const tiles = <Tiles {...card} width={width} />;
  const photos = <PhotoQaCard {...card} scope={view.scope} roomy={columns > 1} />;
  if (report.byStatus.every(({ count }) => count === 0)) {
    return (
      <>
        {tiles}
        {report.qa.fixable > 0 && photos}
        <NothingCard view={view} />
      </>
    );
  }

  const completed = <CompletedCard {...card} onGroup={view.chooseGrouping} />;
  const quoted = <QuotedCard {...card} />;
  const status = <StatusCard {...card} />;
  const concrete = <ConcreteCard {...card} />;
  const stack = (...cards: ReactNode[]): ReactElement => (
    <View style={[columns > 1 && styles.column, { gap }]}>
      {cards.map((content, index) => (
        <View key={index}>{content}</View>
      ))}
    </View>
  );
  return (
    <>
      {tiles}
      {columns <= 1 && stack(completed, quoted, photos, status, concrete)}
      {columns === 2 && (
        <View style={[styles.columns, { gap }]}>
          {stack(completed, status, concrete)}
          {stack(quoted, photos)}
        </View>
      )}
      {columns > 2 && (
        <View style={[styles.columns, { gap }]}>
          {stack(completed, status)}
          {stack(quoted, concrete)}
          {stack(photos)}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: "row" }, column: { flex: 1 } });
