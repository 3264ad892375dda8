import { spawnSync } from "node:child_process";

/** @returns {boolean} Whether poppler-utils and Gnumeric are here, to read PDFs and workbooks back in tests. */
export function hasFileReaders() {
  return ["pdftotext", "pdfimages", "ssconvert"].every((program) => !spawnSync(program, ["--help"]).error);
}
