/** Reads the multipart form of a photo, with its parts in any order. */
import { LIMITS } from "@concrete/domain";
import type { Multipart, MultipartFile } from "@fastify/multipart";
import { Refusal, refuse } from "../../common/errors.js";
import { readDto } from "../../common/read-dto.js";
import { PhotoStoreDown } from "../../infra/storage/photo-store.js";
import { NewPhotoDto } from "./dto/photo.dto.js";
import { refusePicture } from "./picture.js";
import { SpooledFile } from "./spooled-file.js";

export interface PhotoUpload {
  fields: NewPhotoDto;
  file: SpooledFile;
}

/** What @fastify/multipart adds to a request. */
export interface MultipartRequest {
  isMultipart(): boolean;
  parts(options: { limits: Record<string, number> }): AsyncIterable<Multipart>;
}

const FORM_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 20, fieldSize: 8192 };

function refuseSize(): never {
  return refusePicture(413, `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`);
}

function refuseForm(error: unknown): never {
  if (error instanceof Refusal || error instanceof PhotoStoreDown) throw error;
  const code = error instanceof Error && "code" in error ? error.code : null;
  if (code === "FST_REQ_FILE_TOO_LARGE") refuseSize();
  if (code === "FST_FILES_LIMIT") refusePicture(400, "Send one photo at a time.");
  return refuse(400, "The upload could not be read. Send the photo again.");
}

async function readForm(request: MultipartRequest, file: SpooledFile): Promise<NewPhotoDto> {
  const sent = new Map<string, unknown>();
  let photoPart: MultipartFile | undefined;
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.type === "file") {
        photoPart = part;
        for await (const chunk of part.file) await file.append(chunk as Buffer);
      } else if (part.value !== "") {
        // A form has no null, so an empty part stands for an absent one.
        sent.set(part.fieldname, part.value);
      }
    }
  } catch (error) {
    refuseForm(error);
  }
  if (photoPart?.fieldname !== "file")
    refusePicture(400, 'The photo itself is missing. Send it as the part "file".');
  if (photoPart.file.truncated) refuseSize();
  return readDto(NewPhotoDto, Object.fromEntries(sent));
}

/** The upload's file lasts until `use` ends. */
export async function withPhotoUpload<T>(
  request: MultipartRequest,
  use: (upload: PhotoUpload) => Promise<T>,
): Promise<T> {
  if (!request.isMultipart()) refusePicture(400, "Send the photo as multipart/form-data.");
  const file = await SpooledFile.create();
  try {
    return await use({ fields: await readForm(request, file), file });
  } finally {
    await file.close();
  }
}
