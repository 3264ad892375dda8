/**
 * A backup is a gzipped tar file that no database engine owns:
 * manifest.json, then photos/KEY and tables/NAME/N.json (arrays of rows).
 */
import { PHOTO_SIZES } from "../modules/photos/dto/photo.dto.js";
import { keyOf } from "../modules/photos/photo-files.js";

export const ARCHIVE_FORMAT = 1;
export const MANIFEST = "manifest.json";

export interface Manifest {
  format: number;
  madeAt: string;
  /** Version 0.1.0 left it out. */
  schemaVersion?: number;
}

export const FIRST_RELEASE_SCHEMA_VERSION = 4;

/** The keys of one photo's files. */
export function keysOf(storagePath: string): string[] {
  return PHOTO_SIZES.map((size) => keyOf(storagePath, size));
}

/** Each table comes after those that it refers to. */
export const ARCHIVED_TABLES = [
  "companies",
  "users",
  "invites",
  "reset_codes",
  "leave",
  "job_counters",
  "jobs",
  "tasks",
  "measurements",
  "photos",
  "material_orders",
  "sign_offs",
  "reviews",
  "alerts",
  "idempotency_keys",
] as const;

/** Left out, so that holding a backup lets nobody make a token. People sign in again after a restore. */
export const UNARCHIVED_TABLES = ["server_secrets", "sign_ins"] as const;

/** A command that cannot go ahead, for a reason that the operator can act on. */
export class OperatorError extends Error {
  override readonly name = "OperatorError";
}
