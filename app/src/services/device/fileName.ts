/** At up to four bytes a character, this stays under the 255 bytes that file systems allow. */
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_BASE_NAME = "Bendline";

/** Builds a file name from a user's text. It never contains a path separator or a URI delimiter. */
export function buildFileName(title: string, extension: string): string {
  const safeTitle = title.replace(/[^\p{L}\p{M}\p{N}.()°_-]+/gu, " ").replace(/^[. ]+/, "");
  const baseName = Array.from(safeTitle).slice(0, MAX_BASE_NAME_LENGTH).join("").trim();
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
