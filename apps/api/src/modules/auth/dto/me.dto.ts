import {
  ExactTextField,
  NumberField,
  OPTIONAL,
  OPTIONAL_OR_NULL,
  TextField,
} from "../../../common/fields.js";
import { PatchOf } from "../../../common/patch.js";

export class ProfileChangesDto {
  @TextField(OPTIONAL) name?: string;
  @NumberField(OPTIONAL) defaultWastePct?: number;
  @TextField(OPTIONAL_OR_NULL) pushToken?: string | null;
}

export class ProfilePatchDto extends PatchOf(ProfileChangesDto) {}

export class NewPasswordDto {
  @ExactTextField() current!: string;
  @ExactTextField() next!: string;
}

export class OwnPasswordDto {
  @ExactTextField() password!: string;
}
