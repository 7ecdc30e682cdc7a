import { buildFileName } from "@bendline/app/src/services/device/fileName";
import type { DeviceServices, PickedFile } from "@bendline/app/src/services/device/types";

function downloadFile(name: string, content: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = name;
  link.click();
  return Promise.resolve();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () => {
      const file = input.files?.item(0);
      if (!file) return resolve(null);
      resolve({
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    });
    input.click();
  });
}

function openDocument(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
  return Promise.resolve();
}

/** Sharing downloads the file, printing opens the document in a tab, and haptics are logged. */
export function createBrowserDevice(): DeviceServices {
  return {
    haptics: {
      playTick: () => console.debug("haptic: tick"),
      playSuccess: () => console.debug("haptic: success"),
      playError: () => console.debug("haptic: error"),
    },
    files: {
      pickFile,
      shareText: (title, text) => downloadFile(buildFileName(title, "txt"), text),
    },
    printing: {
      printHtml: openDocument,
      sharePdf: (title, html) => downloadFile(buildFileName(title, "html"), html),
    },
  };
}
