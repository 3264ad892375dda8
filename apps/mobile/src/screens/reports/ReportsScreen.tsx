import { dayOf, type Report, showDayAndTime, showDayRange, showTime } from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton, EmptyState, LoadState, Notice, ShareProgress, TabHeader } from "../../components";
import { type LoadResult, toLoadResult } from "../../hooks/useCached";
import { useOnline } from "../../hooks/useConnection";
import { useFileShare } from "../../hooks/useFileShare";
import { useLayout } from "../../hooks/useLayout";
import { useSession, useToday } from "../../hooks/useSession";
import { colors } from "../../theme";
import { ClientPicker } from "./controls/ClientPicker";
import { RangePicker } from "./controls/RangePicker";
import { ShareButton } from "./controls/ShareButton";
import { Dashboard } from "./Dashboard";
import { type ReportFilters, useReport } from "./useReport";
import { ALL_CLIENTS } from "./wording";
import { ConnectionStrip } from "../unsent/ConnectionStrip";

/** The room that the header needs to hold both pickers. */
const PICKERS_IN_HEADER_FROM = 700;
const NO_BREAK_SPACE = "\u00a0";

export function ReportsScreen(): ReactElement {
  const view = useReport();
  const { data: report, filters, fetchedAt } = view;
  const { scope } = filters;
  const { contentWidth, gutter, gap } = useLayout();
  const share = useFileShare();
  const zone = useSession().company.timeZone;
  const today = useToday();

  const covers = `${showDayRange(scope.from, scope.to, today)} · ${scope.client ?? ALL_CLIENTS}`;
  const updated =
    fetchedAt &&
    (dayOf(fetchedAt, zone) === today ? showTime(fetchedAt, zone) : showDayAndTime(fetchedAt, zone, today));
  const inHeader = contentWidth >= PICKERS_IN_HEADER_FROM;

  return (
    <View style={styles.screen}>
      <TabHeader
        title="Reports"
        subtitle={updated ? `${covers} · ${`updated ${updated}`.replaceAll(" ", NO_BREAK_SPACE)}` : covers}
        busy={view.loading && !!report}
      >
        {inHeader && <Pickers filters={filters} inHeader />}
        <ShareButton filter={{ ...scope, groupBy: report?.groupBy }} covers={covers} share={share} />
      </TabHeader>
      <ConnectionStrip fetchedAt={fetchedAt} offlineNote="Sharing needs a connection." />
      <ShareProgress share={share} style={{ marginHorizontal: gutter, marginVertical: gap }} />
      <Body {...toLoadResult(view)} filters={filters} withPickers={!inHeader} />
    </View>
  );
}

const Pickers = memo(function Pickers({
  filters,
  inHeader,
}: {
  filters: ReportFilters;
  inHeader?: boolean;
}): ReactElement {
  const { contentWidth, gutter, gap } = useLayout();
  const { scope } = filters;
  const [rangeStyle, clientStyle] = inHeader
    ? [styles.headerPicker, styles.headerPicker]
    : [[styles.range, { minWidth: (contentWidth - gap) / 2 - gutter }], styles.client];
  return (
    <>
      <RangePicker
        choice={filters.rangeChoice}
        range={scope}
        onChoose={filters.chooseRange}
        style={rangeStyle}
      />
      <ClientPicker client={scope.client} onChoose={filters.chooseClient} style={clientStyle} />
    </>
  );
});

interface BodyProps extends LoadResult<Report> {
  filters: ReportFilters;
  withPickers: boolean;
}

const Body = memo(function Body(props: BodyProps): ReactElement {
  const { data: report, error, refresh, readingDisk, filters, withPickers } = props;
  const { gap } = useLayout();
  const online = useOnline();
  const above = [
    withPickers && (
      <View key="pickers" style={[styles.pickers, { gap }]}>
        <Pickers filters={filters} />
      </View>
    ),
    report !== undefined && online && error !== null && (
      <Notice key="stale" tone="warning" title="Could not update these figures" lines={[error]}>
        <ActionButton
          variant="outline"
          icon="refresh-cw"
          label="Retry"
          onPress={refresh}
          style={styles.retry}
        />
      </Notice>
    ),
    !report &&
      (online || readingDisk ? (
        <LoadState key="waiting" what="the report" error={error} onRetry={refresh} />
      ) : (
        <EmptyState
          key="waiting"
          icon="wifi-off"
          title="No saved figures for this range"
          message="They load when you are back online. Ranges that you have opened before still open."
        />
      )),
  ];
  return <Dashboard report={report} filters={filters} above={above} onRefresh={refresh} />;
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  pickers: { flexDirection: "row" },
  range: { maxWidth: "62%" },
  client: { flex: 1 },
  headerPicker: { minWidth: 150, maxWidth: 200 },
  retry: { alignSelf: "flex-start", marginTop: 4 },
});
