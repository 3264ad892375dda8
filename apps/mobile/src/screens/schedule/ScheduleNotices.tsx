import type { ReactElement } from "react";

import { ActionButton, AppText, ButtonRow, Notice, Panel } from "../../components";
import { useAppNavigation } from "../../navigation/routes";

export function RefreshFailure({ error, onRetry }: { error: string; onRetry: () => unknown }): ReactElement {
  return (
    <Notice tone="warning" title="These figures may be out of date" lines={[error]}>
      <ActionButton variant="outline" icon="refresh-cw" label="Retry" onPress={onRetry} />
    </Notice>
  );
}

/** Stands in for "Needs attention" while there is no work to attend to. */
export function NothingBooked({ alone }: { alone: boolean }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Panel title="No work booked">
      <AppText variant="supporting">
        Give a job dates and a crew. It then shows in the week, and its price and concrete in the forecast.
      </AppText>
      <ButtonRow>
        <ActionButton icon="plus" label="Schedule a job" onPress={() => navigation.navigate("JobEditor")} />
        {alone && (
          <ActionButton
            variant="outline"
            icon="user-plus"
            label="Invite crew"
            onPress={() => navigation.navigate("Team")}
          />
        )}
      </ButtonRow>
    </Panel>
  );
}
