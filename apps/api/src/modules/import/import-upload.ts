import { LIMITS } from "@concrete/domain";
import type { FastifyRequest } from "fastify";
import { refuse, refuseField } from "../../common/errors.js";
import { readDto } from "../../common/read-dto.js";
import { ImportDto } from "./dto/import.dto.js";
import { refuseFile } from "./read-sheets.js";

export interface ImportUpload {
  fields: ImportDto;
  bytes: Buffer;
}

const FORM_LIMITS = { fileSize: LIMITS.importBytes, files: 1, fields: 20, fieldSize: 64 * 1024 };

/** Reads the multipart form, with its parts in any order. An empty part stands for an absent one. */
export async function readImportUpload(request: FastifyRequest): Promise<ImportUpload> {
  const sent = new Map<string, unknown>();
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.type === "file") bytes = await part.toBuffer();
      else if (part.value !== "") sent.set(part.fieldname, part.value);
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) refuseFile("tooLarge");
    refuse(400, "The upload could not be read. Send one file, as multipart/form-data.");
  }
  if (!bytes) refuseField(400, "file", 'The file itself is missing. Send it as the part "file".');
  return { fields: readDto(ImportDto, Object.fromEntries(sent)), bytes };
}
