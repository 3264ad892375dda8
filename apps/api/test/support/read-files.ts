/** Reads PDFs and workbooks back with programs that had no part in writing them. */
import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { parse } from "csv-parse/sync";

import { hasFileReaders } from "../../../../scripts/file-readers.mjs";
import type { Client } from "./client.js";

export const CAN_READ_FILES = hasFileReaders();

const run = promisify(execFile);

async function withDownload<T>(
  client: Client,
  path: string,
  name: string,
  read: (file: string) => Promise<T>,
): Promise<T> {
  const { status, bytes } = await client.send("GET", path);
  if (status !== 200) throw new Error(`GET ${path} gave ${status}: ${bytes.toString()}`);
  const folder = await mkdtemp(join(tmpdir(), "concrete-read-"));
  try {
    await writeFile(join(folder, name), bytes);
    return await read(join(folder, name));
  } finally {
    await rm(folder, { recursive: true });
  }
}

export interface ReadPdf {
  /** Laid out in columns, as on paper. */
  pages: string[];
  /** All of it in the order of writing, with single spaces. */
  text: string;
  pictures: { page: number; width: number; height: number; xPpi: number; yPpi: number }[];
  /** How far down or across any word of the body reaches, in points. */
  reach: { right: number; bottom: number };
}

export function readPdf(client: Client, path: string): Promise<ReadPdf> {
  return withDownload(client, path, "file.pdf", async (file) => {
    const output = async (program: string, ...args: string[]): Promise<string> => {
      const { stdout, stderr } = await run(program, args, { maxBuffer: 1e8 });
      if (stderr) throw new Error(`${program} complained: ${stderr}`);
      return stdout;
    };
    const words = [
      ...(await output("pdftotext", "-bbox", file, "-")).matchAll(/yMin="(.+?)" xMax="(.+?)" yMax="(.+?)"/g),
    ];
    const body = words.filter((word) => Number(word[1]) < 800);
    const furthest = (index: number): number =>
      body.reduce((most, word) => Math.max(most, Number(word[index])), 0);
    const listed = (await output("pdfimages", "-list", file)).trim().split("\n").slice(2);
    return {
      pages: (await output("pdftotext", "-layout", file, "-")).split("\f").slice(0, -1),
      text: (await output("pdftotext", "-raw", file, "-")).replace(/\s+/g, " "),
      pictures: listed
        .map((line) => line.trim().split(/\s+/).map(Number))
        .map((cells) => ({
          page: cells[0]!,
          width: cells[3]!,
          height: cells[4]!,
          xPpi: cells[12]!,
          yPpi: cells[13]!,
        })),
      reach: { right: furthest(2), bottom: furthest(3) },
    };
  });
}

export interface ReadWorkbook {
  /** Each sheet's stored values, not their formatted text. */
  sheets: Record<string, Record<string, string>[]>;
  /** Gnumeric's own format, which states each cell's type. */
  xml: string;
}

export function readWorkbook(client: Client, path: string): Promise<ReadWorkbook> {
  return withDownload(client, path, "file.xlsx", async (file) => {
    const env = { ...process.env, LC_ALL: "C.UTF-8" };
    const asCsv = ["-S", "-T", "Gnumeric_stf:stf_assistant", "-O", "format=raw separator=,"];
    await run("ssconvert", [...asCsv, file, `${file}.%s`], { env });
    await run("ssconvert", ["-T", "Gnumeric_XmlIO:sax:0", file, `${file}.xml`], { env });
    const sheets: ReadWorkbook["sheets"] = {};
    for (const name of ["Jobs", "Summary", "Quantities"])
      sheets[name] = parse(await readFile(`${file}.${name}`), { columns: true });
    return { sheets, xml: await readFile(`${file}.xml`, "utf8") };
  });
}
