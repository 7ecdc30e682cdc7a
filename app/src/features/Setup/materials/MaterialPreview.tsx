import { analyzePart, createPartDrawing, type Material, type Part } from "@bendline/bending";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { createLabel } from "../../../common/drawings/labels";
import { buildPolygonPath, type Shape } from "../../../common/drawings/shapes";
import { fitViewport, projectPoints } from "../../../common/drawings/viewport";
import type { Size } from "../../../common/layout/useMeasuredSize";
import { DRAWING_PALETTE } from "../../../common/theme/palette";
import { formatQuantity } from "../../../common/units/formatQuantity";
import { LINEAR_LOAD } from "../../../common/units/quantities";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useForceUnit } from "../../../context/useForceUnit";
import { PreviewCanvas } from "../components/PreviewCanvas";

const EXAMPLE_PART: Part = {
  thicknessMm: 2,
  flanges: [
    { lengthMm: 20, critical: false, direction: "up", bendAngleDeg: 90 },
    { lengthMm: 20, critical: false, direction: "up" },
  ],
};
const RESULT_ROW_HEIGHT = 60;
const TITLE_HEIGHT = 36;

/** Shows what the material's values do to one example bend. */
export function MaterialPreview({
  material,
}: {
  material: Omit<Material, "gaugeTable">;
}): ReactNode {
  const { t } = useTranslation();
  const { length } = useUnits();
  const load = LINEAR_LOAD[useForceUnit()];
  const input = { part: EXAMPLE_PART, material, tools: [] };
  const { bends, forceKnPerM } = analyzePart(input);
  const title = t("setup.materials.example.title", {
    thickness: formatQuantity(EXAMPLE_PART.thicknessMm, length),
    opening: formatQuantity(bends[0].dieOpeningMm, length),
  });
  const results = [
    [t("setup.materials.example.radius"), formatQuantity(bends[0].insideRadiusMm, length)],
    [t("setup.materials.example.deduction"), formatQuantity(bends[0].deductionMm, length)],
    [t("setup.materials.example.force"), formatQuantity(forceKnPerM, load)],
  ];

  function createShapes({ width, height }: Size): Shape[] {
    const { outline, bounds } = createPartDrawing(input, { headingDeg: -45 });
    const viewport = fitViewport(
      bounds,
      { width, height: height - RESULT_ROW_HEIGHT + TITLE_HEIGHT },
      TITLE_HEIGHT + 8,
    );
    return [
      {
        kind: "path",
        d: buildPolygonPath(projectPoints(outline, viewport)),
        fill: DRAWING_PALETTE.part,
      },
      createLabel(title, { x: width / 2, y: 22 }, "middle", DRAWING_PALETTE.secondaryText),
      ...results.flatMap(([label, value], index) => {
        const x = (width * (index + 0.5)) / results.length;
        return [
          createLabel(label, { x, y: height - 46 }, "middle", DRAWING_PALETTE.secondaryText),
          {
            ...createLabel(value, { x, y: height - 23 }, "middle"),
            fontSize: Math.min(19, width / 24),
          },
        ];
      }),
    ];
  }

  return (
    <PreviewCanvas
      label={[title, ...results.map((result) => result.join(" "))].join(", ")}
      createShapes={createShapes}
    />
  );
}
