import {
  DEFAULT_BULKING,
  type Dimensions,
  type MeasurementFields,
  measurementProblems,
  type Shape,
} from "@concrete/domain";

import { FormReader, type FormReading, typedNumber } from "../jobs/forms/form-reader";

export interface TypedMeasurement {
  label: string;
  shape: Shape;
  lengthM: string;
  widthM: string;
  depthM: string;
  wastePct: string;
  bulking: string;
}

export function typedMeasurement(saved: MeasurementFields | undefined, wastePct: number): TypedMeasurement {
  return {
    label: saved?.label ?? "",
    shape: saved?.shape ?? "slab",
    lengthM: typedNumber(saved?.lengthM),
    widthM: typedNumber(saved?.widthM),
    depthM: typedNumber(saved?.depthM),
    wastePct: typedNumber(saved?.wastePct ?? wastePct),
    bulking: typedNumber(saved?.bulking ?? DEFAULT_BULKING),
  };
}

function dimensionsOf(typed: TypedMeasurement, reader: FormReader): Dimensions {
  return {
    shape: typed.shape,
    lengthM: reader.number("lengthM", typed.lengthM, 3),
    widthM: reader.number("widthM", typed.widthM, 3),
    depthM: reader.number("depthM", typed.depthM, 3),
    wastePct: reader.number("wastePct", typed.wastePct, 1),
    bulking:
      typed.shape === "excavation"
        ? (reader.optionalNumber("bulking", typed.bulking, 2) ?? DEFAULT_BULKING)
        : null,
  };
}

/** All that the calculation needs, which is everything but the label. */
export function readDimensions(typed: TypedMeasurement): FormReading<Dimensions> {
  const reader = new FormReader();
  const size = dimensionsOf(typed, reader);
  return reader.finish(size, measurementProblems(size));
}

export function readMeasurement(typed: TypedMeasurement): FormReading<MeasurementFields> {
  const reader = new FormReader();
  const fields = { label: typed.label.trim(), ...dimensionsOf(typed, reader) };
  return reader.finish(fields, measurementProblems(fields));
}
