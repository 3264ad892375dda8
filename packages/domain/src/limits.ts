export const LIMITS = {
  photoBytes: 25 * 1024 * 1024,
  photoPixels: 100_000_000,
  jsonBytes: 256 * 1024,
  importBytes: 10 * 1024 * 1024,
  importUnzippedBytes: 100 * 1024 * 1024,
  importRows: 10_000,
  importColumns: 200,
  importProblems: 1000,
  notesLength: 10_000,
  textLength: 500,
  passwordLength: 8,
  priceCents: 99_999_999_999,
  sideM: 1000,
  depthM: 5,
  wastePct: 30,
  minBulking: 1,
  maxBulking: 1.6,
  orderQuantity: 1_000_000,
  jobYears: 2,
  reportYears: 20,
  firstDay: "2000-01-01",
  lastDay: "2100-12-31",
  pageSize: 200,
  listedClashes: 5000,
  suggestions: 500,
  packJobs: 200,
  packPhotos: 2000,
  workbookRows: 30_000,
  lateEvidenceDays: 30,
  inviteDays: 7,
} as const;

export const USUAL_START_HOUR = 7;
export const DEFAULT_WASTE_PCT = 10;
export const DEFAULT_BULKING = 1.25;
export const DEFAULT_FINANCIAL_YEAR_START_MONTH = 7;
