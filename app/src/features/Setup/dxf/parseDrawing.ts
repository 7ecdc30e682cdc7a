import { parseString, type Drawing } from "dxf";

import { DxfError } from "./DxfError";

const DECODE_CHUNK_BYTE_COUNT = 8192;
const BYTE_ORDER_MARK = /^(\xEF\xBB\xBF|\xFF\xFE|\xFE\xFF)/;
const GROUP_CODE = /^\d{1,4}$/;
const COMMENT_GROUP_CODE = 999;
/** Group codes in this range hold coordinates, lengths and angles. */
const REAL_GROUP_CODES = { min: 10, max: 59 };

/** Geometry is ASCII in every code page, so bytes map to characters. Dropping NUL covers UTF-16. */
function decodeText(bytes: Uint8Array): string {
  let text = "";
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + DECODE_CHUNK_BYTE_COUNT);
    text += Reflect.apply(String.fromCharCode, undefined, chunk) as string;
  }
  return text.replace(BYTE_ORDER_MARK, "").replaceAll("\0", "").trim();
}

/**
 * Checks the pairs of group code and value, which the parser trusts: it reads "12,5" as 12.
 * Removes the padding, comments and hatches on which it fails.
 */
function normalizeGroups(text: string): string {
  const lines = text.split(text.includes("\n") ? "\n" : "\r");
  const keptLines: (string | number)[] = [];
  let isInHatch = false;
  for (let index = 0; index + 1 < lines.length; index += 2) {
    if (!GROUP_CODE.test(lines[index].trim())) break;
    const code = Number(lines[index]);
    const isReal = code >= REAL_GROUP_CODES.min && code <= REAL_GROUP_CODES.max;
    const value = isReal ? lines[index + 1].trim().replace(",", ".") : lines[index + 1].trim();
    if (isReal && Number.isNaN(Number(value))) break;
    if (code === 0 && value === "EOF") return keptLines.join("\n");
    if (code === 0) isInHatch = value === "HATCH";
    if (code !== COMMENT_GROUP_CODE && !isInHatch) keptLines.push(code, value);
  }
  throw new DxfError(keptLines[1] === "SECTION" ? "damaged" : "notDxf");
}

export function parseDrawing(bytes: Uint8Array): Drawing {
  const text = decodeText(bytes);
  if (text.startsWith("AC10")) throw new DxfError("dwgFile");
  if (text.startsWith("AutoCAD Binary DXF")) throw new DxfError("binaryDxf");
  const normalizedText = normalizeGroups(text);
  try {
    return parseString(normalizedText);
  } catch {
    // The parser reports a group in the wrong place as a TypeError.
    throw new DxfError("damaged");
  }
}
