import { showCount, showDay, showMoney } from "@concrete/domain";
import type { ReactElement } from "react";

import { AppText, Icon, ListRow } from "../../../components";
import { colors } from "../../../theme";
import { rowStyles } from "../lists/row-styles";
import type { CardProps } from "./card-props";

/** What had been worked, but not signed off, when the range ended. */
export function UnderWayRow({ report: { underWay, today }, showJobs }: CardProps): ReactElement {
  const { day, count, quotedValue, workedValue } = underWay;
  const title = day === today ? "Under way today" : `Under way on ${showDay(day, today)}`;
  const detail = count === 0 ? "No jobs" : `${showCount(count, "job")} quoted at ${showMoney(quotedValue)}`;
  const worked = `${showMoney(workedValue)} worked`;
  return (
    <ListRow
      title={title}
      detail={detail}
      aria-label={`${title}: ${detail}. ${worked}`}
      trailing={
        <>
          <AppText variant="supporting" align="right" style={rowStyles.figure}>
            <AppText variant="section">{showMoney(workedValue)}</AppText>
            {"\nworked"}
          </AppText>
          <Icon name="chevron-right" size={16} color={colors.secondary} />
        </>
      }
      onPress={() => showJobs("Work under way", "underWay", { underWay: true, from: day, to: day })}
    />
  );
}
