import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ActionButton, EmptyState, Panel } from "../../../components";
import { useAppNavigation } from "../../../navigation/routes";
import type { ReportView } from "../useReport";

/** Stands in for the charts when the range and client have no jobs. */
export function NothingCard({ view }: { view: ReportView }): ReactElement {
  const navigation = useAppNavigation();
  const { scope, rangeChoice } = view;
  return (
    <Panel style={styles.card}>
      {scope.client !== undefined ? (
        <EmptyState
          icon="building-2"
          title="No jobs for this client"
          message="None of their jobs falls in this range."
        >
          <ActionButton
            variant="outline"
            label="Show all clients"
            onPress={() => view.chooseClient(undefined)}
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
            onPress={() => view.chooseRange("this_month")}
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

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
