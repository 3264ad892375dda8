/** Turns an upload into what is stored: upright JPEGs with no metadata. */
import { LIMITS } from "@concrete/domain";
import sharp, { type Metadata } from "sharp";
import { refuse } from "../../common/errors.js";
import type { PhotoSize } from "./dto/photo.dto.js";

export type Picture = Record<PhotoSize, Buffer>;

/** The longest side in pixels. The full size holds a 48-megapixel phone photo unscaled. */
const LONGEST_SIDE: Record<PhotoSize, number> = { full: 8192, thumb: 480 };
const QUALITY: Record<PhotoSize, number> = { full: 88, thumb: 75 };

/** The first bytes of JPEG, PNG and WebP, in hex. No other decoder ever sees an upload. */
const KNOWN_FORMATS = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const MOST_WORKING_BYTES = 200e6;
/** Measured: scaling holds up to this many rows, and four copies of each. */
const BUFFERED_ROWS = 1400;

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

/** What a decoder holds for each pixel when it cannot work row by row. */
function decoderBytesPerPixel(
  { format, isProgressive, chromaSubsampling, channels }: Metadata,
  pixelBytes: number,
): number {
  if (format === "webp") return 8;
  if (!isProgressive) return 0;
  if (format === "png") return pixelBytes;
  return chromaSubsampling === "4:2:0" ? 3 : channels * 2;
}

/** The memory that `render` would take, from the header alone. A small file can ask for gigabytes. */
function workingBytes(header: Metadata): number {
  const { width, height, channels, depth, orientation = 1 } = header;
  const pixelBytes = channels * (depth === "ushort" ? 2 : 1);
  const rows = width * Math.min(BUFFERED_ROWS, height * 4) * pixelBytes;
  const scale = Math.min(1, LONGEST_SIDE.full / Math.max(width, height));
  const turned = orientation > 1 ? scale ** 2 * pixelBytes : 0;
  return rows + width * height * (decoderBytesPerPixel(header, pixelBytes) + turned);
}

export async function preparePicture(bytes: Buffer): Promise<Picture> {
  if (!KNOWN_FORMATS.test(bytes.toString("hex", 0, 12))) {
    refusePicture(400, "That file is not a JPEG, PNG or WebP picture.");
  }
  const header = await sharp(bytes, { failOn: "error", limitInputPixels: false })
    .metadata()
    .catch(refuseDamaged);
  if (header.width * header.height > LIMITS.photoPixels) {
    refusePicture(413, `A photo can be at most ${LIMITS.photoPixels / 1e6} megapixels.`);
  }
  if (workingBytes(header) > MOST_WORKING_BYTES) {
    refusePicture(
      413,
      "That picture is too large to open in this format. Send it smaller, or as a plain JPEG.",
    );
  }
  const full = await render(bytes, "full");
  return { full, thumb: await render(full, "thumb") };
}
