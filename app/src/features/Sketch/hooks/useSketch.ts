import type { Point } from "@bendline/bending";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useLastSheet } from "../../../context/part/lastSheet";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import type { PartContent } from "../../../context/part/partContent";
import { deriveFlanges, getSketchPoints } from "../sketchEdits";
import { getShapePoints, STARTING_SHAPES, type StartingShape } from "../startingShapes";

type SketchState = Pick<PartContent, "sketch" | "flanges">;

type Sketch = {
  points: Point[];
  canUndo: boolean;
  /** Rises whenever the vertices are replaced by ones at another scale. */
  shapeCount: number;
  setPoints(points: Point[]): void;
  chooseShape(shape: StartingShape): void;
  undoEdit(): void;
};

export function useSketch(): Sketch {
  const { t } = useTranslation();
  const { content, editContent, materials } = useOpenPart();
  const lastSheet = useLastSheet(materials);
  const [history, setHistory] = useState<(SketchState & { shapeCount: number })[]>([]);
  const [shapeCount, setShapeCount] = useState(0);
  const { sketch, flanges } = content;
  const points = useMemo(() => getSketchPoints({ sketch, flanges }), [sketch, flanges]);

  function applyEdit(changes: SketchState & Partial<PartContent>): void {
    setHistory([...history, { sketch, flanges, shapeCount }]);
    editContent(({ materialId, thicknessMm }) => ({
      ...(materialId === undefined && thicknessMm === null && lastSheet),
      ...changes,
    }));
  }

  function chooseShape(shape: StartingShape): void {
    const shapePoints = getShapePoints(shape);
    const automaticNames = [
      t("part.defaultName"),
      ...STARTING_SHAPES.map((other) => t(`sketch.shapes.${other}`)),
    ];
    const isNamedByUser = !automaticNames.some((name) => name === content.name);
    applyEdit({
      sketch: shapePoints,
      flanges: deriveFlanges(shapePoints, []),
      name: isNamedByUser ? content.name : t(`sketch.shapes.${shape}`),
    });
    setShapeCount(shapeCount + 1);
  }

  /** Without an edit to take back, removes the last vertex, whose flange has no size yet. */
  function undoEdit(): void {
    const shortened = points.slice(0, -1);
    const previous = history.at(-1) ?? {
      sketch: shortened,
      flanges: deriveFlanges(shortened, flanges),
      shapeCount,
    };
    setHistory(history.slice(0, -1));
    setShapeCount(previous.shapeCount);
    editContent(() => ({ sketch: previous.sketch, flanges: previous.flanges }));
  }

  return {
    points,
    canUndo: history.length > 0 || (points.length > 0 && !flanges.at(-1)?.lengthMm),
    shapeCount,
    setPoints: (newPoints) =>
      applyEdit({ sketch: newPoints, flanges: deriveFlanges(newPoints, flanges) }),
    chooseShape,
    undoEdit,
  };
}
