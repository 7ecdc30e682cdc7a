import { calculateBounds } from "@bendline/bending";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../common/components/Button";
import { EmptyState } from "../../../common/components/EmptyState";
import { Notice } from "../../../common/components/Notice";
import { Text } from "../../../common/components/Text";
import { buildPolylinePath, type Shape } from "../../../common/drawings/shapes";
import { fitViewport, projectPoints } from "../../../common/drawings/viewport";
import type { Size } from "../../../common/layout/useMeasuredSize";
import { DRAWING_PALETTE } from "../../../common/theme/palette";
import { formatExactNumber } from "../../../common/units/formatQuantity";
import type { Quantity } from "../../../common/units/quantities";
import { EditorPanel } from "../components/EditorPanel";
import { PreviewCanvas } from "../components/PreviewCanvas";
import { DxfError, type DxfErrorLocation } from "../dxf/DxfError";

/** Coordinates are shown as the CAD program shows them, so that the user can find them there. */
const DRAWING_COORDINATE: Quantity = { symbol: "", scale: 1, decimals: 0, maxDecimals: 3 };

function createLocationShapes({ paths, markers }: DxfErrorLocation, size: Size): Shape[] {
  const viewport = fitViewport(calculateBounds([...paths.flat(), ...markers]), size, 32);
  const d = paths.map((path) => buildPolylinePath(projectPoints(path, viewport))).join("");
  return [
    { kind: "path", d, stroke: DRAWING_PALETTE.toolOutline, strokeWidth: 2 },
    ...projectPoints(markers, viewport).map(({ x, y }): Shape => ({
      kind: "circle",
      cx: x,
      cy: y,
      r: 16,
      stroke: DRAWING_PALETTE.collision,
      strokeWidth: 3,
    })),
  ];
}

function describeMarkers(t: TFunction, { markers }: DxfErrorLocation): string | undefined {
  const [start, end] = markers.map(({ x, y }) =>
    t("setup.dxf.point", {
      x: formatExactNumber(x, DRAWING_COORDINATE),
      y: formatExactNumber(y, DRAWING_COORDINATE),
    }),
  );
  if (markers.length === 0) return undefined;
  return markers.length === 1
    ? t("setup.dxf.crossing", { point: start })
    : t("setup.dxf.gap", { start, end });
}

export function ImportFailure({
  error,
  onPickFile,
}: {
  error: Error;
  onPickFile: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dxfError = error instanceof DxfError ? error : undefined;
  const title = t(`setup.dxf.errors.${dxfError?.code ?? "unreadable"}.title`);
  const message = t(`setup.dxf.errors.${dxfError?.code ?? "unreadable"}.message`);
  const pickButton = (
    <Button icon="file-import-outline" label={t("setup.dxf.pickAnother")} onPress={onPickFile} />
  );
  const location = dxfError?.location;

  if (!location) {
    return (
      <EmptyState tone="error" icon="file-alert-outline" title={title} message={message}>
        {pickButton}
      </EmptyState>
    );
  }
  return (
    <EditorPanel
      preview={
        <PreviewCanvas
          label={t("setup.dxf.drawing")}
          createShapes={(size) => createLocationShapes(location, size)}
        />
      }
      footer={pickButton}
    >
      <Notice tone="error" title={title} message={describeMarkers(t, location)} />
      <Text variant="bodyLarge">{message}</Text>
    </EditorPanel>
  );
}
