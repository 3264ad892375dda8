import { type Instant, type Shape, SHAPES } from "@concrete/domain";
import {
  ChoiceField,
  DeviceTimeField,
  IdField,
  NumberField,
  OPTIONAL,
  OPTIONAL_OR_NULL,
  TextField,
} from "../../../common/fields.js";
import { PatchOf } from "../../../common/patch.js";

export class NewMeasurementDto {
  @IdField(OPTIONAL) id?: string;
  @TextField() label!: string;
  @ChoiceField(SHAPES) shape!: Shape;
  @NumberField() lengthM!: number;
  @NumberField() widthM!: number;
  @NumberField() depthM!: number;
  @NumberField(OPTIONAL) wastePct?: number;
  @NumberField(OPTIONAL_OR_NULL) bulking?: number | null;
  @DeviceTimeField(OPTIONAL) savedAt?: Instant;
}

class MeasurementChangesDto {
  @TextField(OPTIONAL) label?: string;
  @ChoiceField(SHAPES, OPTIONAL) shape?: Shape;
  @NumberField(OPTIONAL) lengthM?: number;
  @NumberField(OPTIONAL) widthM?: number;
  @NumberField(OPTIONAL) depthM?: number;
  @NumberField(OPTIONAL) wastePct?: number;
  @NumberField(OPTIONAL_OR_NULL) bulking?: number | null;
}

export class MeasurementPatchDto extends PatchOf(MeasurementChangesDto) {}
