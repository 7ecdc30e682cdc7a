import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { buildFileName } from "./fileName";
import type { Printing } from "./types";

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";
/** In points. iOS ignores the document's `@page` margins; Android ignores these. */
const PAGE_MARGINS = { left: 34, top: 34, right: 34, bottom: 34 };

async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: PAGE_MARGINS });
  } catch (error) {
    const isCancelled =
      error instanceof Error && "code" in error && error.code === PRINT_CANCELLED_CODE;
    if (!isCancelled) throw error;
  }
}

async function sharePdf(title: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
  const file = new File(Paths.cache, buildFileName(title, "pdf"));
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}

export const printing: Printing = { printHtml, sharePdf };
