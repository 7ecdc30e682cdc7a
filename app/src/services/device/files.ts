import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { buildFileName } from "./fileName";
import type { Files, PickedFile } from "./types";

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: file providers report DXF under several MIME types, or under none.
  const result = await getDocumentAsync({ copyToCacheDirectory: true });
  if (result.canceled) return null;
  const [{ name, uri }] = result.assets;
  const file = new File(uri);
  return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

async function shareText(title: string, text: string): Promise<void> {
  const file = new File(Paths.cache, buildFileName(title, "txt"));
  file.create({ overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType: "text/plain", UTI: "public.plain-text" });
}

export const files: Files = { pickFile, shareText };
