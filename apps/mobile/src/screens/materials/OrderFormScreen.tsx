import { ORDER_STATUSES, type Suggestions, UNIT_LABELS, UNITS } from "@concrete/domain";
import { type ReactElement, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { SUGGESTIONS_PATH } from "../../api/jobs";
import {
  ActionButton,
  AppText,
  ChoiceField,
  DateTimeField,
  FormPage,
  LoadState,
  TextField,
  TickField,
} from "../../components";
import { useCached } from "../../hooks/useCached";
import type { ShownSheet } from "../../hooks/useJobs";
import { useSession } from "../../hooks/useSession";
import type { ScreenProps } from "../../navigation/routes";
import { wordChoices } from "../jobs/forms/choices";
import { blankOrder, readOrder, type TypedOrder, typedOrder, usualDelivery } from "./order-values";
import { SuggestField } from "../jobs/forms/SuggestField";
import { useItemSaver } from "../jobs/forms/useItemSaver";
import { useRecordForm } from "../jobs/forms/useRecordForm";
import { layout } from "../jobs/layout";
import { useScreenTitle } from "../jobs/useScreenTitle";
import { WithSheet } from "../jobs/WithSheet";
import { jobLine, useShowWhen } from "../jobs/wording";

const UNIT_CHOICES = UNITS.map((value) => ({ value, label: UNIT_LABELS[value] }));

interface OrderFormProps extends Omit<ScreenProps<"OrderForm">, "jobId"> {
  job: ShownSheet;
  suppliers: readonly string[];
}

function OrderForm({ job, orderId, quantity, deliveryAt, suppliers }: OrderFormProps): ReactElement {
  const { company } = useSession();
  const saved = job.materials.find(({ id }) => id === orderId);
  const usualSupplier = quantity === undefined || saved ? undefined : suppliers[0];
  const [savedDeliveryAt] = useState(saved?.deliveryAt);
  const showWhen = useShowWhen();
  const [initial] = useState(() =>
    saved
      ? typedOrder(saved, deliveryAt)
      : blankOrder(usualSupplier ?? "", deliveryAt ?? usualDelivery(job, Date.now(), company), quantity),
  );
  const { form, busy, saving } = useRecordForm(initial, (typed: TypedOrder) =>
    readOrder(typed, Date.now(), savedDeliveryAt),
  );
  const { control } = form;
  const save = saving(useItemSaver("material", job.id, saved));
  const unit = useWatch({ control, name: "unit" });

  // The cached suppliers open the form; the server's may name a later one.
  useEffect(() => {
    const isUntouched = form.getValues("supplier") === form.formState.defaultValues?.supplier;
    if (usualSupplier && isUntouched) form.resetField("supplier", { defaultValue: usualSupplier });
  }, [form, usualSupplier]);

  return (
    <FormPage control={control} footer={<ActionButton label="Save order" busy={busy} onPress={save} />}>
      <View>
        <AppText variant="row">{jobLine(job)}</AppText>
        <AppText variant="supporting">
          {job.status === "draft"
            ? "The crew are told once the job is scheduled."
            : "Saving alerts the crew."}{" "}
          The app does not contact the supplier.
        </AppText>
      </View>
      <SuggestField control={control} name="supplier" label="Supplier" suggestions={suppliers} />
      <TextField control={control} name="material" label="Material" />
      <View style={layout.fields}>
        <TextField
          control={control}
          name="quantity"
          label="Quantity"
          keyboardType="decimal-pad"
          style={layout.field}
        />
        <ChoiceField control={control} name="unit" label="Unit" choices={UNIT_CHOICES} style={layout.field} />
      </View>
      {unit === "m3" && (
        <TickField
          control={control}
          name="isConcrete"
          label="This is concrete"
          hint="It counts as booked for this job. Untick it for sand or road base."
        />
      )}
      <DateTimeField
        control={control}
        name="deliveryAt"
        label="Delivery"
        hint={
          savedDeliveryAt &&
          deliveryAt &&
          `It was ${showWhen(savedDeliveryAt)}. Ring the supplier about the new time.`
        }
      />
      <ChoiceField control={control} name="status" label="Status" choices={wordChoices(ORDER_STATUSES)} />
    </FormPage>
  );
}

export function OrderFormScreen({ jobId, ...order }: ScreenProps<"OrderForm">): ReactElement {
  const { data, loading, refresh } = useCached<Suggestions>(SUGGESTIONS_PATH);
  const [suppliersAwaited, setSuppliersAwaited] = useState(order.quantity !== undefined);
  if (suppliersAwaited && (data || !loading)) setSuppliersAwaited(false);
  useScreenTitle(order.orderId ? "Edit order" : "New order");
  return (
    <WithSheet jobId={jobId}>
      {(job) =>
        suppliersAwaited ? (
          <LoadState onRetry={refresh} />
        ) : (
          <OrderForm {...order} job={job} suppliers={data?.suppliers ?? []} />
        )
      }
    </WithSheet>
  );
}
