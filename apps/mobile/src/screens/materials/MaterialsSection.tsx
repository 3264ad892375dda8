import {
  AWAITED_ORDER_STATUSES,
  capitalise,
  isClosed,
  isOneOf,
  jobConcrete,
  litresToM3,
  type MaterialOrder,
  type OrderStatus,
  showM3,
  showQuantity,
} from "@concrete/domain";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { ActionButton, AppText, Pill } from "../../components";
import type { ShownSheet } from "../../hooks/useJobs";
import { useSession } from "../../hooks/useSession";
import { type ScreenProps, useAppNavigation } from "../../navigation/routes";
import { submitChange } from "../../session/writes";
import type { Tone } from "../../theme";
import { showSavedToast, attempt, confirmAndDelete } from "../jobs/feedback";
import { layout } from "../jobs/layout";
import { useShowWhen } from "../jobs/wording";
import { ItemRow, SheetSection } from "../jobs/sheet/SheetSection";

const ORDER_TONES: Record<OrderStatus, Tone> = {
  ordered: "neutral",
  confirmed: "info",
  delivered: "good",
  cancelled: "error",
};

function markCancelled({ id, jobId, updatedAt }: MaterialOrder): Promise<boolean> {
  const changes = { status: "cancelled" } as const;
  return attempt(async () =>
    showSavedToast(
      "Order cancelled",
      await submitChange({ entity: "material", op: "update", jobId, id, changes, updatedAt }),
    ),
  );
}

export const MaterialsSection = memo(function MaterialsSection({ job }: { job: ShownSheet }): ReactElement {
  const navigation = useAppNavigation();
  const showWhen = useShowWhen();
  const isManager = useSession().user.role === "manager";
  const canEdit = isManager && !isClosed(job.status);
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
      {needLitres > 0 && job.status !== "cancelled" && (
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
          <ItemRow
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
              {isManager && job.status === "cancelled" && isOneOf(AWAITED_ORDER_STATUSES, order.status) && (
                <ActionButton
                  variant="link"
                  label="Mark cancelled"
                  aria-label={`Mark cancelled: ${name}`}
                  onPress={() => markCancelled(order)}
                />
              )}
            </View>
          </ItemRow>
        );
      })}
    </SheetSection>
  );
});
