/** Makes stored photos small enough that a whole PDF of them can be emailed. */
import sharp from "sharp";

export interface PrintPicture {
  jpeg: Buffer;
  width: number;
  height: number;
}

/** Leaves room for the text under the 20 MB that mail servers commonly take. */
const FILE_BYTES = 18e6;
/** Below this a photo no longer proves anything, so a PDF of more than 450 grows instead. */
const LEAST_BYTES = 40e3;
const MOST_BYTES = 330e3;
const QUALITY = 62;
/** At that quality, for a busy photo. */
const BYTES_PER_PIXEL = 0.17;

/** The bytes that each picture may take. */
export function pictureAllowance(photoCount: number): number {
  return Math.min(MOST_BYTES, Math.max(LEAST_BYTES, FILE_BYTES / photoCount));
}

/** The longest side of a 4:3 picture that should fit the allowance. */
export function longestSide(allowance: number): number {
  return Math.round(Math.sqrt(((allowance / BYTES_PER_PIXEL) * 4) / 3));
}

export async function resizePicture(bytes: Buffer, side: number): Promise<PrintPicture> {
  const { data, info } = await sharp(bytes, { failOn: "error" })
    .resize(side, side, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: QUALITY })
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}

/** Stored photos are already upright. One that is busier than expected is reduced once more. */
export async function printPicture(stored: Buffer, allowance: number): Promise<PrintPicture> {
  const picture = await resizePicture(stored, longestSide(allowance));
  if (picture.jpeg.length <= allowance) return picture;
  const scale = Math.sqrt(allowance / picture.jpeg.length);
  return resizePicture(picture.jpeg, Math.floor(Math.max(picture.width, picture.height) * scale));
}
