import {
  calculateBounds,
  calculateReferenceOffset,
  createPartDrawing,
  type LengthReference,
} from "@bendline/bending";
import type { ReactNode } from "react";
import { TouchableRipple } from "react-native-paper";

import { Text } from "../../../common/components/Text";
import { DrawingCanvas } from "../../../common/drawings/DrawingCanvas";
import { PREVIEW_MATERIAL } from "../../../common/drawings/profile/roughProfile";
import { buildPolygonPath, buildPolylinePath, type Shape } from "../../../common/drawings/shapes";
import { ShapesSvg } from "../../../common/drawings/ShapesSvg";
import { fitViewport, projectPoints } from "../../../common/drawings/viewport";
import type { Size } from "../../../common/layout/useMeasuredSize";
import { DRAWING_PALETTE } from "../../../common/theme/palette";
import { useSizeStyles } from "../styles/useSizeStyles";

const EXAMPLE_SHEET = { thicknessMm: 5, insideRadiusOverrideMm: 5 };
const EXAMPLE_LENGTH_MM = 44;
const DIMENSION_Y_MM = -9;

type Props = {
  reference: LengthReference;
  /** Draws a bend past 90° in place of a right angle. */
  isAcute: boolean;
  label: string;
  description?: string;
  isSelected?: boolean;
  onPress: () => void;
};

/** One bend, with the dimension of its first flange ending at `reference`. */
function buildExampleShapes(reference: LengthReference, isAcute: boolean, size: Size): Shape[] {
  const flange = {
    lengthMm: EXAMPLE_LENGTH_MM,
    bendAngleDeg: isAcute ? 130 : 90,
    direction: "up",
    critical: false,
  } as const;
  const bend = {
    angleDeg: flange.bendAngleDeg,
    insideRadiusMm: EXAMPLE_SHEET.insideRadiusOverrideMm,
    thicknessMm: EXAMPLE_SHEET.thicknessMm,
  };
  const lengthMm =
    EXAMPLE_LENGTH_MM - calculateReferenceOffset({ endReference: reference }, 0, [bend]);
  const flanges = [
    { ...flange, lengthMm, endReference: reference },
    { ...flange, lengthMm: isAcute ? 34 : 22 },
  ];
  const {
    outline,
    flangeOutlines,
    dimensions: [{ start, end }],
  } = createPartDrawing({
    part: { ...EXAMPLE_SHEET, flanges },
    material: PREVIEW_MATERIAL,
    tools: [],
  });

  const bounds = calculateBounds([...outline, { x: EXAMPLE_LENGTH_MM, y: DIMENSION_Y_MM }]);
  const viewport = fitViewport(bounds, size, 0.1 * size.height);
  const dimension = projectPoints(
    [start, { x: start.x, y: DIMENSION_Y_MM }, { x: end.x, y: DIMENSION_Y_MM }, end],
    viewport,
  );
  // Corners 1 and 0 are where the outer faces of the two flanges meet the radius.
  const faceExtensions =
    reference === "outside"
      ? projectPoints([flangeOutlines[0][1], end, flangeOutlines[1][0]], viewport)
      : [];
  const { part, highlight } = DRAWING_PALETTE;
  return [
    { kind: "path", d: buildPolygonPath(projectPoints(outline, viewport)), fill: part },
    {
      kind: "path",
      d: buildPolylinePath(faceExtensions),
      stroke: part,
      strokeWidth: 1.5,
      strokeDasharray: "3 5",
    },
    { kind: "path", d: buildPolylinePath(dimension), stroke: highlight, strokeWidth: 2.5 },
    { kind: "circle", cx: dimension[3].x, cy: dimension[3].y, r: 4.5, fill: highlight },
  ];
}

export function ReferenceOption({
  reference,
  isAcute,
  label,
  description,
  isSelected = false,
  onPress,
}: Props): ReactNode {
  const styles = useSizeStyles();
  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.pictureOption, isSelected && styles.selectedPicture]}
    >
      <>
        <DrawingCanvas
          label={label}
          hasGrid={false}
          style={[styles.picture, description !== undefined && styles.largePicture]}
        >
          {(size) => (
            <ShapesSvg size={size} shapes={buildExampleShapes(reference, isAcute, size)} />
          )}
        </DrawingCanvas>
        <Text
          variant="labelLarge"
          color={isSelected ? "onPrimaryContainer" : "text"}
          style={styles.centeredText}
        >
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="bodySmall" color="secondaryText" style={styles.centeredText}>
            {description}
          </Text>
        )}
      </>
    </TouchableRipple>
  );
}
