import { MAX_FLANGE_COUNT, MIN_FLANGE_COUNT, type Point } from "@bendline/bending";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../common/components/Button";
import { Dialog } from "../../../common/components/Dialog";
import type { IconName } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";
import { Screen } from "../../../common/components/Screen";
import { Text } from "../../../common/components/Text";
import { DrawingCanvas } from "../../../common/drawings/DrawingCanvas";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { CONTROL_HEIGHT } from "../../../common/theme/metrics";
import { ShapeChoices } from "../components/ShapeChoices";
import { SketchSurface } from "../components/SketchSurface";
import { useSketch } from "../hooks/useSketch";
import type { SketchRefusal } from "../sketchEdits";
import type { StartingShape } from "../startingShapes";
import { useSketchStyles } from "../styles/useSketchStyles";

function ToolButton(props: {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}): ReactNode {
  const { isPhone } = useLayout();
  return isPhone ? (
    <IconButton containerColor="neutralContainer" size={CONTROL_HEIGHT} {...props} />
  ) : (
    <Button variant="neutral" {...props} />
  );
}

function selectHint(segmentCount: number): "empty" | "complete" | "full" {
  if (segmentCount < MIN_FLANGE_COUNT) return "empty";
  return segmentCount < MAX_FLANGE_COUNT ? "complete" : "full";
}

export function SketchScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useSketchStyles();
  const { points, canUndo, shapeCount, setPoints, chooseShape, undoEdit } = useSketch();
  const [isChoosingShape, setIsChoosingShape] = useState(false);
  const [lastRefusal, setLastRefusal] = useState<{ code: SketchRefusal; points: Point[] }>();
  const refusal = lastRefusal?.points === points ? lastRefusal.code : undefined;
  const segmentCount = Math.max(points.length - 1, 0);
  const hint = refusal ?? selectHint(segmentCount);

  function handleShapeChoice(shape: StartingShape): void {
    setIsChoosingShape(false);
    chooseShape(shape);
  }

  return (
    <Screen>
      <DrawingCanvas label={t("sketch.canvas")} style={styles.canvas}>
        {(size) => (
          <>
            <SketchSurface
              key={`${shapeCount}:${size.width}`}
              points={points}
              size={size}
              onChange={setPoints}
              onRefusal={(code) => setLastRefusal({ code, points })}
            />
            <View style={styles.status}>
              <View style={styles.count}>
                <Text variant="labelLarge" style={styles.countText}>
                  {t("sketch.segmentCount", { segmentCount, maxCount: MAX_FLANGE_COUNT })}
                </Text>
              </View>
              <Text aria-live="polite" style={[styles.hint, refusal && styles.refusal]}>
                {t(`sketch.hints.${hint}`)}
              </Text>
            </View>
          </>
        )}
      </DrawingCanvas>
      <View style={styles.toolbar}>
        {canUndo || points.length > 0 ? (
          <>
            <Button
              variant="neutral"
              icon="shape-outline"
              label={t("sketch.chooseShape")}
              onPress={() => setIsChoosingShape(true)}
              style={styles.shapeButton}
            />
            <ToolButton
              icon="undo"
              label={t("common.undo")}
              isDisabled={!canUndo}
              onPress={undoEdit}
            />
            <ToolButton
              icon="eraser"
              label={t("sketch.clear")}
              isDisabled={points.length === 0}
              onPress={() => setPoints([])}
            />
          </>
        ) : (
          <ShapeChoices onChoose={chooseShape} />
        )}
      </View>
      {isChoosingShape && (
        <Dialog
          title={t("sketch.chooseShape")}
          maxWidth={640}
          onDismiss={() => setIsChoosingShape(false)}
          actions={[
            {
              label: t("common.cancel"),
              variant: "neutralText",
              onPress: () => setIsChoosingShape(false),
            },
          ]}
        >
          <ShapeChoices onChoose={handleShapeChoice} />
        </Dialog>
      )}
    </Screen>
  );
}
