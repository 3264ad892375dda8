/** The files that Reports shares. */
import type { ReportFilter } from "@concrete/domain";

import { packPath, type ReportFileName, reportFilePath } from "../../../api/reports";
import type { IconName } from "../../../components";
import type { SharedFile } from "../../../hooks/useFileShare";
import { CSV, type FileType, PDF, XLSX } from "../../../platform/file-types";

interface Spreadsheet {
  route: ReportFileName;
  type: FileType;
  title: string;
  icon: IconName;
  detail: (filter: ReportFilter) => string;
}

export const SPREADSHEETS: readonly Spreadsheet[] = [
  {
    route: "workbook.xlsx",
    type: XLSX,
    title: "Excel workbook",
    icon: "file-spreadsheet",
    detail: () => "The three files below as sheets, with prices",
  },
  {
    route: "jobs.csv",
    type: CSV,
    title: "Jobs CSV",
    icon: "clipboard-list",
    detail: () => "A row for each job, with its price and crew",
  },
  {
    route: "summary.csv",
    type: CSV,
    title: "Summary CSV",
    icon: "chart-column",
    detail: ({ groupBy }) => `A row of totals for each ${groupBy ?? "period"}`,
  },
  {
    route: "quantities.csv",
    type: CSV,
    title: "Quantities CSV",
    icon: "ruler",
    detail: () => "A row for each measurement, with no prices",
  },
];

/** Short enough that the range survives the limit on a file name. */
const CLIENT_IN_NAME_LENGTH = 24;

/** "jobs.csv" becomes "jobs-ryde-council-2027-02-01-to-2027-02-28.csv". */
export function fileName(route: string, { from, to, client = "" }: ReportFilter): string {
  const whose = client
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .slice(0, CLIENT_IN_NAME_LENGTH)
    .match(/[a-z0-9]+/g);
  return route.replace(".", `-${[...(whose ?? []), from, "to", to].join("-")}.`);
}

export function spreadsheetFile({ route, type }: Spreadsheet, filter: ReportFilter): SharedFile {
  return { path: reportFilePath(route, filter), name: fileName(route, filter), type };
}

export function packFile(filter: ReportFilter, prices: boolean): SharedFile {
  return { path: packPath(filter, prices), name: fileName("records.pdf", filter), type: PDF };
}
