import type { ImportChoices, ImportPreview, ImportResult, UndoneImport } from "@concrete/domain";

import { callApi, write } from "./client";
import type { Call } from "./http";

export const RECENT_IMPORTS_PATH = "/jobs/imports";

/** Long enough for the largest file on a weak signal. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export interface PickedFile {
  name: string;
  content: Blob;
}

function importCall(file: PickedFile, fields: ImportChoices & { dryRun?: boolean }): Call {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) body.append(name, typeof value === "string" ? value : JSON.stringify(value));
  }
  body.append("file", file.content);
  return { method: "POST", path: "/jobs/import", body, timeoutMs: UPLOAD_TIMEOUT_MS };
}

/** Gives what the good rows would make, beside the problems of the rest. */
export function previewImport(
  file: PickedFile,
  choices: ImportChoices,
  signal: AbortSignal,
): Promise<ImportPreview> {
  return callApi({ ...importCall(file, { ...choices, dryRun: true, skipBadRows: true }), signal });
}

export function importJobs(
  file: PickedFile,
  choices: ImportChoices,
  idempotencyKey: string,
): Promise<ImportResult> {
  return write({ ...importCall(file, choices), idempotencyKey });
}

export function undoImport(importId: string, idempotencyKey: string): Promise<UndoneImport> {
  return write({ method: "POST", path: `${RECENT_IMPORTS_PATH}/${importId}/undo`, idempotencyKey });
}
