import {
  type PlanResult,
  type ShiftedDelivery,
  showCount,
  showDay,
  showDayAndTime,
  showQuantity,
} from "@concrete/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, Notice, TickRow } from "../../../components";
import { useSession, useToday } from "../../../hooks/useSession";
import { useTeam } from "../../../hooks/useTeam";
import { listOf } from "../wording";
import { planStyles, Shift, Subheading } from "./parts";
import type { Plan } from "./usePlan";

const MOST_CLASH_LINES = 8;

function Clashes({ clashes }: Pick<PlanResult, "clashes">): ReactElement {
  const today = useToday();
  const { nameOf } = useTeam();
  if (clashes.length === 0) return <Notice tone="good" title="No clashes" />;
  const newFirst = [...clashes].sort((a, b) => Number(b.isNew) - Number(a.isNew));
  const lines = newFirst.slice(0, MOST_CLASH_LINES).map(({ userIds, jobs, days, isNew }) => {
    const when = listOf(
      days.map((day) => showDay(day, today)),
      2,
    );
    return `${listOf(userIds.map(nameOf))}: ${jobs[0].ref} and ${jobs[1].ref}, ${when} (${isNew ? "new" : "not new"})`;
  });
  if (clashes.length > lines.length) lines.push(`And ${clashes.length - lines.length} more.`);
  const newCount = clashes.filter(({ isNew }) => isNew).length;
  if (newCount === 0) return <Notice tone="warning" title="No new clashes" lines={lines} />;
  return <Notice tone="error" title={showCount(newCount, "new clash", "new clashes")} lines={lines} />;
}

function Deliveries({ deliveries, plan }: { deliveries: ShiftedDelivery[]; plan: Plan }): ReactElement {
  const today = useToday();
  const zone = useSession().company.timeZone;
  const willMove = ({ id, moves }: ShiftedDelivery): boolean => moves && !plan.leftOrderIds.includes(id);
  const moving = deliveries.filter(willMove);
  const suppliers = [...new Set(moving.map(({ supplier }) => supplier))];
  return (
    <>
      <View>
        <Subheading>
          {moving.length > 0
            ? `${showCount(moving.length, "delivery moves", "deliveries move")} too`
            : "No delivery moves"}
        </Subheading>
        {deliveries.map((delivery) => {
          const was = showDayAndTime(delivery.wasAt, zone, today);
          const stays = `Stays on ${was}${delivery.moves ? "" : ", as its new time has passed"}`;
          return (
            <TickRow
              key={delivery.id}
              label={`${showQuantity(delivery.quantity, delivery.unit)} ${delivery.material} for ${delivery.ref}`}
              detail={
                willMove(delivery) ? (
                  <Shift from={was} to={showDayAndTime(delivery.deliveryAt, zone, today)} />
                ) : (
                  stays
                )
              }
              checked={willMove(delivery)}
              disabled={!delivery.moves || plan.locked}
              onChange={(moves) => plan.setOrderMoves(delivery.id, moves)}
              style={planStyles.divided}
            />
          );
        })}
      </View>
      {moving.length > 0 && (
        <Notice tone="warning" icon="phone" title={`Ring ${listOf(suppliers)}`}>
          <AppText variant="supporting" tone="warning">
            A moved delivery goes back to “ordered”. The app does not tell the supplier.
          </AppText>
        </Notice>
      )}
    </>
  );
}

/** What else a change would do: the clashes that it leaves, and the deliveries that go with it. */
export function PlanEffects({ plan }: { plan: Plan }): ReactElement | null {
  if (!plan.preview) return null;
  const { clashes, deliveries } = plan.preview;
  return (
    <>
      <Clashes clashes={clashes} />
      {deliveries.length > 0 && <Deliveries deliveries={deliveries} plan={plan} />}
    </>
  );
}
