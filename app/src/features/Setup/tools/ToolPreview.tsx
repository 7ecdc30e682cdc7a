import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { DrawingCanvas } from "../../../common/drawings/DrawingCanvas";
import { ShapesSvg } from "../../../common/drawings/ShapesSvg";
import type { Size } from "../../../common/layout/useMeasuredSize";
import { MIN_TOUCH_SIZE } from "../../../common/theme/metrics";
import { useUnits } from "../../../common/units/UnitsProvider";
import type { DrawnTool } from "../drawings/parameterLines";
import {
  createToolPreviewShapes,
  getFaceLetter,
  getFaceMarkerCenter,
  type ToolHighlights,
} from "../drawings/toolShapes";
import { formatToolSizes } from "./toolText";

type Props = ToolHighlights & { tool: DrawnTool; onMarkFace?: (heightMm: number) => void };

export function ToolPreview({ tool, onMarkFace, ...highlights }: Props): ReactNode {
  const { t } = useTranslation();
  const { length } = useUnits();

  function renderFaceTargets(size: Size): ReactNode {
    return highlights.faces?.map((face, index) => {
      const { x, y } = getFaceMarkerCenter(tool, face, index, size);
      return (
        <Pressable
          key={face.heightMm}
          role="button"
          aria-label={t("setup.tools.markFace", { letter: getFaceLetter(index) })}
          onPress={() => onMarkFace?.(face.heightMm)}
          style={[styles.faceTarget, { left: x, top: y }]}
        />
      );
    });
  }

  return (
    <DrawingCanvas
      label={t(`setup.tools.drawing.${tool.kind}`, formatToolSizes(tool, length))}
      style={styles.canvas}
    >
      {(size) => (
        <>
          <ShapesSvg
            shapes={createToolPreviewShapes({ t, length, size }, tool, highlights)}
            size={size}
          />
          {onMarkFace && renderFaceTargets(size)}
        </>
      )}
    </DrawingCanvas>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  faceTarget: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
  },
});
