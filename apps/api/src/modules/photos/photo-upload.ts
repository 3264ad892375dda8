/** Reads the multipart form of a photo, with its parts in any order. */
import { LIMITS } from "@concrete/domain";
import type { Multipart } from "@fastify/multipart";
import { refuse } from "../../common/errors.js";
import { readDto } from "../../common/read-dto.js";
import { NewPhotoDto } from "./dto/photo.dto.js";
import { refusePicture } from "./picture.js";

export interface PhotoUpload {
  fields: NewPhotoDto;
  bytes: Buffer;
}

/** What @fastify/multipart adds to a request. */
export interface MultipartRequest {
  isMultipart(): boolean;
  parts(options: { limits: Record<string, number> }): AsyncIterable<Multipart>;
}

const FORM_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 20, fieldSize: 8192 };

function refuseForm(error: unknown): never {
  const code = error instanceof Error && "code" in error ? error.code : null;
  if (code === "FST_REQ_FILE_TOO_LARGE") {
    refusePicture(413, `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`);
  }
  if (code === "FST_FILES_LIMIT") refusePicture(400, "Send one photo at a time.");
  return refuse(400, "The upload could not be read. Send the photo again.");
}

export async function readPhotoUpload(request: MultipartRequest): Promise<PhotoUpload> {
  if (!request.isMultipart()) refusePicture(400, "Send the photo as multipart/form-data.");
  const sent = new Map<string, unknown>();
  const files = new Map<string, Buffer>();
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.type === "file") files.set(part.fieldname, await part.toBuffer());
      // A form has no null, so an empty part stands for an absent one.
      else if (part.value !== "") sent.set(part.fieldname, part.value);
    }
  } catch (error) {
    refuseForm(error);
  }
  const bytes =
    files.get("file") ?? refusePicture(400, 'The photo itself is missing. Send it as the part "file".');
  return { fields: readDto(NewPhotoDto, Object.fromEntries(sent)), bytes };
}
