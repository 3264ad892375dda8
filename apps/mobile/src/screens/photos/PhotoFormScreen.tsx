import type { Instant, Place } from "@concrete/domain";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { ActionButton, ButtonRow, FormPage, Notice, toast } from "../../components";
import type { ShownSheet } from "../../hooks/useJobs";
import { useSession } from "../../hooks/useSession";
import type { ScreenProps } from "../../navigation/routes";
import { savePhoto } from "../../session/writes";
import { successFeedback } from "../../platform/haptics";
import { newId } from "../../platform/ids";
import { pickPhotoFor, type RecoveredPhoto } from "../../platform/interrupted-pick";
import { type PhotoOrigin, type PickedPhoto, placeOfPhoto } from "../../platform/picker";
import { colors, radii } from "../../theme";
import { attempt } from "../jobs/feedback";
import { PhotoInputs, readPhoto, type TypedPhoto } from "./PhotoInputs";
import { useRecordForm } from "../jobs/forms/useRecordForm";
import { lackingStages } from "./stages";
import { useScreenTitle } from "../jobs/useScreenTitle";
import { WithSheet } from "../jobs/WithSheet";
import { useLeave } from "../jobs/useLeave";

interface Capture {
  uri: string;
  takenAt: Instant;
  /** Asked for at capture, while the caption is being typed. */
  place: Promise<Place>;
}

function captureOf(photo: PickedPhoto): Capture {
  return { uri: photo.uri, takenAt: photo.takenAt, place: placeOfPhoto(photo) };
}

function PhotoForm({ job, recovered }: { job: ShownSheet; recovered?: RecoveredPhoto }): ReactElement {
  const leave = useLeave();
  const { user, company } = useSession();
  const [nextStage = "finish"] = lackingStages(job, company.qaStages);
  const [id] = useState(newId);
  const [capture, setCapture] = useState(() => recovered && captureOf(recovered.photo));
  const [refused, setRefused] = useState(false);
  const initial: TypedPhoto = recovered?.typed ?? { stage: nextStage, caption: "" };
  const { form, busy, saving } = useRecordForm(initial, readPhoto);

  const pick = (source: PhotoOrigin): Promise<boolean> =>
    attempt(async () => {
      const result = await pickPhotoFor({ userId: user.id, jobId: job.id, typed: form.getValues() }, source);
      setRefused(result.outcome === "refused");
      if (result.outcome !== "picked") return;
      form.clearErrors("root");
      setCapture(captureOf(result.photo));
    });

  const save = saving(async (fields) => {
    if (!capture) throw new Error("Take a photo or choose one first.");
    const stamped = { ...fields, takenAt: capture.takenAt, ...(await capture.place) };
    await savePhoto({ jobId: job.id, id, fields: stamped }, capture.uri);
    successFeedback();
    toast("Photo saved.");
    leave();
  });

  return (
    <FormPage
      control={form.control}
      unsaved={capture ? true : undefined}
      footer={<ActionButton label="Save photo" busy={busy} onPress={save} />}
    >
      {refused && (
        <Notice
          tone="warning"
          title="The camera is not allowed"
          lines={["Choose from the gallery, or allow the camera in your phone's settings."]}
        />
      )}
      <ButtonRow>
        <ActionButton
          variant={capture || refused ? "outline" : "primary"}
          icon="camera"
          label="Take photo"
          onPress={() => pick("camera")}
        />
        <ActionButton
          variant={refused ? "primary" : "outline"}
          icon="image"
          label="From gallery"
          onPress={() => pick("gallery")}
        />
      </ButtonRow>
      {capture && (
        <Image
          source={{ uri: capture.uri }}
          accessibilityLabel="The photo to save"
          contentFit="contain"
          style={styles.preview}
        />
      )}
      <PhotoInputs control={form.control} />
    </FormPage>
  );
}

export function PhotoFormScreen({ jobId, recovered }: ScreenProps<"PhotoForm">): ReactElement {
  useScreenTitle("New photo");
  return <WithSheet jobId={jobId}>{(job) => <PhotoForm job={job} recovered={recovered} />}</WithSheet>;
}

const styles = StyleSheet.create({
  preview: { height: 260, borderRadius: radii.card, backgroundColor: colors.muted },
});
