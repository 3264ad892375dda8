import { capitalise } from "@concrete/domain";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { ActionButton, ButtonRow, Notice, Sheet } from "../../components";
import { confirmDiscard } from "../../components/form/useLeaveGuard";
import type { ShownPhoto } from "../../hooks/useJobs";
import { useTeam } from "../../hooks/useTeam";
import { changedFields, submitChange } from "../../session/writes";
import { showSavedToast, confirmAndDelete } from "../jobs/feedback";
import { PhotoInputs, readPhoto, type TypedPhoto } from "./PhotoInputs";
import { useRecordForm } from "../jobs/forms/useRecordForm";
import { PhotoImage } from "./PhotoImage";
import { useShowWhen } from "../jobs/wording";

interface PhotoEditSheetProps {
  photo: ShownPhoto;
  onClose: () => void;
}

export function PhotoEditSheet({ photo, onClose }: PhotoEditSheetProps): ReactElement {
  const { nameOf } = useTeam();
  const showWhen = useShowWhen();
  const [opened] = useState(photo);
  const initial: TypedPhoto = { stage: opened.stage, caption: opened.caption ?? "" };
  const { form, busy, saving } = useRecordForm(initial, readPhoto);
  const { isDirty, errors } = form.formState;
  const failure = errors.root?.message ?? photo.syncMessage;
  const title = `${capitalise(photo.stage)} photo`;

  const save = saving(async (fields) => {
    const { id, jobId, updatedAt } = opened;
    const changes = changedFields<typeof fields>(opened, fields);
    showSavedToast(
      "Photo saved",
      await submitChange({ entity: "photo", op: "update", jobId, id, changes, updatedAt }),
    );
    onClose();
  });
  const close = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };

  const footer = (
    <ButtonRow>
      <ActionButton
        variant="danger"
        icon="trash-2"
        label="Delete photo"
        onPress={() => confirmAndDelete("photo", photo, title)}
      />
      <ActionButton label="Save changes" disabled={!isDirty} busy={busy} onPress={save} />
    </ButtonRow>
  );
  return (
    <Sheet
      title={title}
      subtitle={`${nameOf(photo.createdBy)} · ${showWhen(photo.takenAt)}`}
      footer={footer}
      onClose={() => void close()}
    >
      {failure ? <Notice tone="error" title={failure} /> : null}
      <PhotoImage photo={photo} size="thumb" style={styles.picture} />
      <PhotoInputs control={form.control} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", aspectRatio: 2 },
});
