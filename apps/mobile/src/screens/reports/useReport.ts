import {
  type DayRange,
  defaultGrouping,
  type Grouping,
  presetRange,
  type RangePreset,
  type Report,
  type ReportFilter,
} from "@concrete/domain";
import { useCallback, useMemo, useState } from "react";

import { firstJobsPath, QA_GROUPS, reportPath } from "../../api/reports";
import { type Cached, useCached } from "../../hooks/useCached";
import { useSession, useToday, useWorkspace } from "../../hooks/useSession";

/** A preset is kept by name, so that it follows the date and the company's financial year. */
export type RangeChoice = RangePreset | DayRange;

export interface ReportFilters {
  rangeChoice: RangeChoice;
  /** The range and client that every figure, list and file covers. */
  scope: Omit<ReportFilter, "groupBy">;
  chooseRange: (choice: RangeChoice) => void;
  chooseClient: (client: string | undefined) => void;
  chooseGrouping: (grouping: Grouping) => void;
}

export interface ReportView extends Cached<Report> {
  filters: ReportFilters;
}

/**
 * The tab's filters and the report that they select. Responses are cached by their filters, so a late
 * one cannot stand in for another range's. A change of grouping keeps the same figures up meanwhile.
 */
export function useReport(): ReportView {
  const { company } = useSession();
  const { cache } = useWorkspace();
  const today = useToday();
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>("this_month");
  const [client, chooseClient] = useState<string>();
  const [groupBy, setGroupBy] = useState<Grouping>();

  const range =
    typeof rangeChoice === "string"
      ? presetRange(rangeChoice, today, company.financialYearStartMonth)
      : rangeChoice;
  const { from, to } = range;
  const scope = useMemo(() => ({ from, to, client }), [from, to, client]);
  const isRegrouped = groupBy !== undefined && groupBy !== defaultGrouping(range);
  const usual = useCached<Report>(reportPath(scope));
  const regrouped = useCached<Report>(isRegrouped ? reportPath({ ...scope, groupBy }) : null);
  const wanted = isRegrouped ? regrouped : usual;
  const { data, fetchedAt } = wanted.data ? wanted : usual;

  // The jobs that a card lists under a count are fetched with it, or the two could disagree.
  const { refresh: refreshFigures } = wanted;
  const refresh = useCallback(async () => {
    const lists = QA_GROUPS.map((group) => firstJobsPath(scope, group)).filter((path) => cache.peek(path));
    await Promise.all([refreshFigures(), ...lists.map((path) => cache.refresh(path))]);
  }, [cache, scope, refreshFigures]);

  const chooseRange = useCallback((choice: RangeChoice) => {
    setRangeChoice(choice);
    setGroupBy(undefined);
  }, []);
  const filters = useMemo(
    () => ({ rangeChoice, scope, chooseRange, chooseClient, chooseGrouping: setGroupBy }),
    [rangeChoice, scope, chooseRange],
  );
  return { ...wanted, data, fetchedAt, refresh, filters };
}
