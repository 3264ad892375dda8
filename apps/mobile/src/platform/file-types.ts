/** A kind of file, as Android and browsers name it and as iOS does. */
export interface FileType {
  mimeType: string;
  UTI: string;
}

export const CSV: FileType = { mimeType: "text/csv", UTI: "public.comma-separated-values-text" };
export const JPEG: FileType = { mimeType: "image/jpeg", UTI: "public.jpeg" };
export const PDF: FileType = { mimeType: "application/pdf", UTI: "com.adobe.pdf" };
export const XLSX: FileType = {
  mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  UTI: "org.openxmlformats.spreadsheetml.sheet",
};
