import { JOB_TYPES, type Suggestions } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { Platform, View } from "react-native";

import { SUGGESTIONS_PATH } from "../../../api/jobs";
import { ActionButton, DateTimeField, TextField, toast } from "../../../components";
import { useCachedData } from "../../../hooks/useCached";
import { currentPlace } from "../../../platform/location";
import { layout } from "../layout";
import { CrewField } from "./CrewField";
import { CrewEffects, DateEffects, type EditedJob, PinQuestion } from "./EditEffects";
import type { TypedJob } from "./job-values";
import { SuggestField } from "./SuggestField";

/** The keypad of each platform that has a minus sign. */
const SIGNED_KEYPAD = Platform.select({
  ios: "numbers-and-punctuation",
  android: "numeric",
  default: "default",
} as const);
const USUAL_END_HOUR = 15;

function PinInputs({ form }: { form: UseFormReturn<TypedJob> }): ReactElement {
  const [locating, setLocating] = useState(false);
  const pinHere = async (): Promise<void> => {
    setLocating(true);
    const { lat, lng } = await currentPlace();
    setLocating(false);
    if (lat === null || lng === null)
      return toast("Your location is not available. Type or paste the coordinates.");
    form.setValue("lat", lat.toFixed(6), { shouldDirty: true });
    form.setValue("lng", lng.toFixed(6), { shouldDirty: true });
  };
  return (
    <View style={layout.stack}>
      <View style={layout.fields}>
        <TextField
          control={form.control}
          name="lat"
          label="Latitude (optional)"
          keyboardType={SIGNED_KEYPAD}
          style={layout.field}
        />
        <TextField
          control={form.control}
          name="lng"
          label="Longitude (optional)"
          keyboardType={SIGNED_KEYPAD}
          style={layout.field}
        />
      </View>
      <ActionButton
        variant="outline"
        icon="map-pin"
        label="Pin where I am"
        busy={locating}
        onPress={pinHere}
      />
    </View>
  );
}

export function JobInputs({
  form,
  edited,
}: {
  form: UseFormReturn<TypedJob>;
  edited?: EditedJob;
}): ReactElement {
  const { control } = form;
  const clients = useCachedData<Suggestions>(SUGGESTIONS_PATH).data?.clients ?? [];
  return (
    <>
      <SuggestField control={control} name="jobType" label="Job type" suggestions={JOB_TYPES} />
      <SuggestField control={control} name="client" label="Client or council" suggestions={clients} />
      <TextField control={control} name="address" label="Site address" autoCapitalize="words" />
      <View style={layout.fields}>
        <TextField
          control={control}
          name="suburb"
          label="Suburb (optional)"
          autoCapitalize="words"
          style={layout.field}
        />
        <TextField
          control={control}
          name="clientRef"
          label="Client ref (optional)"
          autoCorrect={false}
          style={layout.field}
        />
      </View>
      {edited && <PinQuestion control={control} {...edited} />}
      <View style={layout.fields}>
        <DateTimeField control={control} name="startAt" label="Start" clearable style={layout.wideField} />
        <DateTimeField
          control={control}
          name="endAt"
          label="End"
          hint="Leave it empty for a one-day job."
          clearable
          defaultHour={USUAL_END_HOUR}
          style={layout.wideField}
        />
      </View>
      {edited && <DateEffects control={control} {...edited} />}
      <TextField control={control} name="quotedPrice" label="Quoted price ($)" keyboardType="decimal-pad" />
      <CrewField control={control} jobId={edited?.job.id} />
      {edited && <CrewEffects control={control} {...edited} />}
      <TextField control={control} name="notes" label="Notes" multiline />
      <PinInputs form={form} />
    </>
  );
}
