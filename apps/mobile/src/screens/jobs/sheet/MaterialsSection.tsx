import {
  capitalise,
  isClosed,
  jobConcrete,
  litresToM3,
  type OrderStatus,
  showM3,
  showQuantity,
} from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { ActionButton, AppText, Pill } from "../../../components";
import type { ShownSheet } from "../../../hooks/useJobs";
import { useSession } from "../../../hooks/useSession";
import { type ScreenProps, useAppNavigation } from "../../../navigation/routes";
import type { Tone } from "../../../theme";
import { confirmAndDelete } from "../feedback";
import { layout } from "../layout";
import { useShowWhen } from "../wording";
import { PartRow, SheetSection } from "./SheetSection";

const ORDER_TONES: Record<OrderStatus, Tone> = {
  ordered: "neutral",
  confirmed: "info",
  delivered: "good",
  cancelled: "error",
};

export const MaterialsSection = memo(function MaterialsSection({ job }: { job: ShownSheet }): ReactElement {
  const navigation = useAppNavigation();
  const showWhen = useShowWhen();
  const canEdit = useSession().user.role === "manager" && !isClosed(job.status);
  const { needLitres, bookedLitres, toOrderLitres } = jobConcrete(job.measurements, job.materials);
  const toOrder = litresToM3(toOrderLitres);
  const open = (order?: Omit<ScreenProps<"OrderForm">, "jobId">): void =>
    navigation.navigate("OrderForm", { jobId: job.id, ...order });
  return (
    <SheetSection
      title="Materials"
      empty="No orders."
      add={canEdit && { label: "Add order", onPress: () => open() }}
    >
      {needLitres > 0 && (
        <AppText variant="supporting">
          Concrete: {showM3(litresToM3(needLitres))} needed, {showM3(litresToM3(bookedLitres))} booked.
        </AppText>
      )}
      {canEdit && toOrder > 0 && (
        <ActionButton
          variant="outline"
          icon="truck"
          label={`Order ${showM3(toOrder)}`}
          onPress={() => open({ quantity: toOrder })}
        />
      )}
      {job.materials.map((order) => {
        const name = `${showQuantity(order.quantity, order.unit)} ${order.material}`;
        return (
          <PartRow
            key={order.id}
            name={name}
            mark={order}
            actions={
              canEdit && {
                onEdit: () => open({ orderId: order.id }),
                onDelete: () => confirmAndDelete("material", order, name),
              }
            }
          >
            <AppText variant="row">{name}</AppText>
            <AppText variant="supporting">
              {order.supplier} · {showWhen(order.deliveryAt)}
            </AppText>
            <View style={layout.wrap}>
              <Pill label={capitalise(order.status)} tone={ORDER_TONES[order.status]} />
            </View>
          </PartRow>
        );
      })}
    </SheetSection>
  );
});
