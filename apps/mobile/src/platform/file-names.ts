const STEM_LENGTH = 60;

/** A name may hold a client's name, so it may hold anything: slashes, or more than a file system allows. */
export function safeFileName(name: string): string {
  const dot = name.lastIndexOf(".");
  const [stem, extension] = dot > 0 ? [name.slice(0, dot), name.slice(dot)] : [name, ""];
  const letters = Array.from(stem.replace(/[\s\\/:*?"<>|%#]+/g, "-"));
  return letters.slice(0, STEM_LENGTH).join("") + extension;
}
