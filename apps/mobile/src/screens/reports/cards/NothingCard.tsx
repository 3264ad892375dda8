import type { ReactElement } from "react";

import { ActionButton, EmptyState, Panel } from "../../../components";
import { useAppNavigation } from "../../../navigation/routes";
import type { ReportFilters } from "../useReport";

/** Stands in for the charts when the range and client have no jobs. */
export function NothingCard({ filters }: { filters: ReportFilters }): ReactElement {
  const navigation = useAppNavigation();
  const { scope, rangeChoice } = filters;
  return (
    <Panel>
      {scope.client !== undefined ? (
        <EmptyState
          icon="building-2"
          title="No jobs for this client"
          message="None of their jobs falls in this range."
        >
          <ActionButton
            variant="outline"
            label="Show all clients"
            onPress={() => filters.chooseClient(undefined)}
          />
        </EmptyState>
      ) : rangeChoice !== "this_month" ? (
        <EmptyState
          icon="calendar"
          title="No jobs in this range"
          message="A job counts on its sign-off day or, until then, on its last scheduled day."
        >
          <ActionButton
            variant="outline"
            label="Show this month"
            onPress={() => filters.chooseRange("this_month")}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="chart-column"
          title="Nothing to report yet"
          message="When your crew signs off a job this month, its value, concrete and photos show up here."
        >
          <ActionButton
            icon="plus"
            label="Create a job"
            onPress={() => navigation.navigate("JobEditor", {})}
          />
        </EmptyState>
      )}
    </Panel>
  );
}
