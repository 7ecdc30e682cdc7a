import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useSnackbar } from "../../../common/components/SnackbarProvider";
import { useServices } from "../../../context/ServicesProvider";
import type { PickedFile } from "../../../services/device/types";
import { DxfError } from "../dxf/DxfError";
import { importDxf, MAX_DXF_SIZE_BYTES, type ToolOutline } from "../dxf/importDxf";

/** Has neither `outlines` nor `error` while the file is being read. */
export type ImportState = { fileName: string; outlines?: ToolOutline[]; error: Error | null };

type DxfImport = { importState?: ImportState; pickFile: () => void; closeImport: () => void };

async function readOutlines(file: PickedFile): Promise<ToolOutline[]> {
  // Checked before reading too, so that a huge file never reaches memory.
  if (file.sizeBytes > MAX_DXF_SIZE_BYTES) throw new DxfError("tooLarge");
  return importDxf(await file.readBytes());
}

export function useDxfImport(): DxfImport {
  const { t } = useTranslation();
  const { device } = useServices();
  const showSnackbar = useSnackbar();
  const {
    mutate,
    reset,
    variables: file,
    data: outlines,
    error,
  } = useMutation({ mutationFn: readOutlines });

  function pickFile(): void {
    device.files.pickFile().then(
      (pickedFile) => pickedFile && mutate(pickedFile),
      () => showSnackbar(t("setup.dxf.pickFailed")),
    );
  }

  return {
    importState: file && { fileName: file.name, outlines, error },
    pickFile,
    closeImport: reset,
  };
}
