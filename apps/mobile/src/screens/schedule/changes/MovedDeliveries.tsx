import {
  type ShiftedDelivery,
  showCount,
  showDayAndTime,
  showQuantity,
  suppliersToRing,
} from "@concrete/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, Notice, TickRow } from "../../../components";
import { useSession, useToday } from "../../../hooks/useSession";
import { Capped } from "../Capped";
import { listOf } from "../wording";
import { planStyles, Shift, Subheading } from "./plan-layout";

interface MovedDeliveriesProps {
  deliveries: ShiftedDelivery[];
  leftOrderIds: string[];
  setOrderMoves: (orderId: string, moves: boolean) => void;
  disabled?: boolean;
}

/** The deliveries that go with a job to its new days, each with a tick. */
export function MovedDeliveries({
  deliveries,
  leftOrderIds,
  disabled,
  setOrderMoves,
}: MovedDeliveriesProps): ReactElement {
  const today = useToday();
  const zone = useSession().company.timeZone;
  const willMove = ({ id, moves }: ShiftedDelivery): boolean => moves && !leftOrderIds.includes(id);
  const moving = deliveries.filter(willMove);
  const suppliers = suppliersToRing(moving);
  return (
    <>
      <View>
        <Subheading>
          {moving.length > 0
            ? `${showCount(moving.length, "delivery moves", "deliveries move")} too`
            : "No delivery moves"}
        </Subheading>
        <Capped items={deliveries} first={15} what="deliveries">
          {(delivery) => {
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
                disabled={!delivery.moves || disabled}
                onChange={(moves) => setOrderMoves(delivery.id, moves)}
                style={planStyles.divided}
              />
            );
          }}
        </Capped>
      </View>
      {moving.length > 0 && (
        <Notice tone="warning" icon="phone" title={`Ring ${listOf(suppliers, suppliers.length)}`}>
          <AppText variant="supporting" tone="warning">
            A moved delivery goes back to “ordered”. The app does not tell the supplier.
          </AppText>
        </Notice>
      )}
    </>
  );
}
