import { createPartDrawing } from "@bendline/bending";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BrandMark } from "../../../common/components/BrandMark";
import { Text } from "../../../common/components/Text";
import { DrawingCanvas } from "../../../common/drawings/DrawingCanvas";
import { buildDimensionedProfile } from "../../../common/drawings/profile/dimensionedProfile";
import { PREVIEW_MATERIAL } from "../../../common/drawings/profile/roughProfile";
import type { Shape } from "../../../common/drawings/shapes";
import { ShapesSvg } from "../../../common/drawings/ShapesSvg";
import type { Size } from "../../../common/layout/useMeasuredSize";
import { formatNumber } from "../../../common/units/formatQuantity";
import { LENGTH } from "../../../common/units/quantities";
import { useAuthStyles } from "../styles/useAuthStyles";

const HAT_LENGTHS_MM = [25, 40, 70, 40, 25];
const HAT_DIRECTIONS = ["up", "down", "down", "up", "up"] as const;

function buildHatShapes(size: Size): Shape[] {
  const flanges = HAT_LENGTHS_MM.map((lengthMm, index) => ({
    lengthMm,
    bendAngleDeg: 90,
    direction: HAT_DIRECTIONS[index],
    critical: index === 2,
  }));
  const drawing = createPartDrawing({
    part: { thicknessMm: 2, flanges },
    material: PREVIEW_MATERIAL,
    tools: [],
  });
  const dimensions = flanges.map(({ lengthMm, critical }) => ({
    text: formatNumber(lengthMm, LENGTH.mm),
    isHighlighted: critical,
  }));
  return buildDimensionedProfile({ drawing, dimensions, bendLabels: [] }, size).shapes;
}

export function BrandPanel(): ReactNode {
  const { t } = useTranslation();
  const styles = useAuthStyles();
  return (
    <DrawingCanvas label={t("auth.brandDrawing")} style={styles.panel}>
      {(size) => (
        <>
          <ShapesSvg shapes={buildHatShapes(size)} size={size} />
          <View style={styles.panelText}>
            <View style={styles.brand}>
              <BrandMark size={56} />
              <Text variant="displaySmall" style={styles.lightText}>
                {t("common.appName")}
              </Text>
            </View>
            <Text variant="headlineMedium" style={styles.lightText}>
              {t("auth.tagline")}
            </Text>
          </View>
        </>
      )}
    </DrawingCanvas>
  );
}
