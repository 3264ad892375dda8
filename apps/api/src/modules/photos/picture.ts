/** Turns an upload into what is stored: upright JPEGs with no metadata. */
import { LIMITS } from "@concrete/domain";
import sharp from "sharp";
import { refuse } from "../../common/errors.js";
import type { PhotoSize } from "./dto/photo.dto.js";

export type Picture = Record<PhotoSize, Buffer>;

/** The longest side in pixels. The full size holds a 48-megapixel phone photo unscaled. */
const LONGEST_SIDE: Record<PhotoSize, number> = { full: 8192, thumb: 480 };
const QUALITY: Record<PhotoSize, number> = { full: 88, thumb: 75 };

/** The first bytes of JPEG, PNG and WebP, in hex. No other decoder ever sees an upload. */
const KNOWN_FORMATS = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// No picture is read twice, so a cache would only hold memory.
sharp.cache(false);

export function refusePicture(status: number, message: string): never {
  return refuse(status, message, [{ field: "file", message }]);
}

function refuseDamaged(): never {
  return refusePicture(400, "That picture is damaged or incomplete. Take it again.");
}

function render(bytes: Buffer, size: PhotoSize): Promise<Buffer> {
  // Some phones write JPEGs that decode well but raise warnings, so only errors refuse one.
  return (
    sharp(bytes, { failOn: "error", limitInputPixels: LIMITS.photoPixels })
      .autoOrient()
      .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      // Optimised coding saves little, and holds the whole picture in memory.
      .jpeg({ quality: QUALITY[size], optimiseCoding: false })
      .toBuffer()
      .catch(refuseDamaged)
  );
}

export async function preparePicture(bytes: Buffer): Promise<Picture> {
  if (!KNOWN_FORMATS.test(bytes.toString("hex", 0, 12))) {
    refusePicture(400, "That file is not a JPEG, PNG or WebP picture.");
  }
  const { width, height } = await sharp(bytes, { failOn: "error", limitInputPixels: false })
    .metadata()
    .catch(refuseDamaged);
  if (width * height > LIMITS.photoPixels) {
    refusePicture(413, `A photo can be at most ${LIMITS.photoPixels / 1e6} megapixels.`);
  }
  const full = await render(bytes, "full");
  return { full, thumb: await render(full, "thumb") };
}
