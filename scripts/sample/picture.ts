import type { PhotoStage } from "@concrete/domain";
import sharp from "sharp";

const PATH = "M250 210H390L560 480H80Z";
const BOARDS = `<path d="M250 210L80 480M390 210L560 480" stroke="#d9a45b" stroke-width="12"/>`;
const JOINTS = `<path d="M222 255H418M181 320H459M130 400H510" stroke="#8d9298" stroke-width="3"/>`;

const DRAWINGS: Record<PhotoStage, string> = {
  before: `<path d="${PATH}" fill="#8a6b47"/>`,
  boxing: `<path d="${PATH}" fill="#6f5a42"/>${JOINTS}${BOARDS}`,
  pour: `<path d="${PATH}" fill="#7d848b"/>${BOARDS}`,
  finish: `<path d="${PATH}" fill="#d3d6d9"/>${JOINTS}`,
  defect: `<path d="${PATH}" fill="#d3d6d9"/><path d="M240 300l60 30 20 50 90 40" fill="none" stroke="#333" stroke-width="4"/>`,
};

/** A drawn footpath at the given stage, as a JPEG. */
export function sitePicture(stage: PhotoStage): Promise<Buffer> {
  const ground = `<rect width="640" height="480" fill="#bfe0f7"/><rect y="210" width="640" height="270" fill="#6e9b52"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">${ground}${DRAWINGS[stage]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
