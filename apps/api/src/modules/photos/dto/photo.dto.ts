import { type Instant, PHOTO_STAGES, type PhotoStage } from "@concrete/domain";
import {
  ChoiceField,
  DeviceTimeField,
  IdField,
  NumberTextField,
  OPTIONAL,
  OPTIONAL_OR_NULL,
  TextField,
} from "../../../common/fields.js";
import { PatchOf } from "../../../common/patch.js";

export const PHOTO_SIZES = ["full", "thumb"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The text parts of an upload. */
export class NewPhotoDto {
  @IdField(OPTIONAL) id?: string;
  @ChoiceField(PHOTO_STAGES) stage!: PhotoStage;
  @DeviceTimeField() takenAt!: Instant;
  @DeviceTimeField(OPTIONAL) savedAt?: Instant;
  @TextField(OPTIONAL) caption?: string;
  @NumberTextField(OPTIONAL) lat?: number;
  @NumberTextField(OPTIONAL) lng?: number;
}

/** A photo's time and place are evidence, so they cannot be edited. */
class PhotoChangesDto {
  @ChoiceField(PHOTO_STAGES, OPTIONAL) stage?: PhotoStage;
  @TextField(OPTIONAL_OR_NULL) caption?: string | null;
}

export class PhotoPatchDto extends PatchOf(PhotoChangesDto) {}

export class PhotoFileQuery {
  @ChoiceField(PHOTO_SIZES, OPTIONAL) size?: PhotoSize;
}
