import { findSeatingFaces, type ToolGeometry } from "@bendline/bending";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../../common/components/Button";
import { Notice } from "../../../common/components/Notice";
import { ToolDrawing } from "../../../common/drawings/ToolDrawing";
import { ChoiceField } from "../../../common/fields/ChoiceField";
import { useUnits } from "../../../common/units/UnitsProvider";
import { EditorPanel } from "../components/EditorPanel";
import { FieldGrid } from "../components/FieldGroup";
import { DRAWING_UNITS } from "../dxf/drawingUnits";
import type { ToolOutline } from "../dxf/importDxf";
import { MeasuredSizes } from "../tools/MeasuredSizes";
import { SeatingFaceField } from "../tools/SeatingFaceField";
import { ToolPreview } from "../tools/ToolPreview";
import { formatToolSizes } from "../tools/toolText";
import {
  applyPlacement,
  changePlacementKind,
  createPlacement,
  rotatePlacement,
  type Placement,
} from "./placement";

const KINDS = ["punch", "die"] as const;

type Props = { outlines: ToolOutline[]; onConfirm: (geometry: ToolGeometry) => void };

/** Lets the user orient an imported outline, check its sizes and mark the face it seats on. */
export function OutlineReview({ outlines, onConfirm }: Props): ReactNode {
  const { t } = useTranslation();
  const { length } = useUnits();
  const [placement, setPlacement] = useState(() => createPlacement(outlines[0]));
  const [markedHeightMm, setMarkedHeightMm] = useState<number>();
  const { points, tools, hasToolSize } = useMemo(() => applyPlacement(placement), [placement]);
  const tool = tools.at(placement.featureIndex);
  const faces = tool ? findSeatingFaces(tool) : [];
  // A wrong height drives the punch into the die, so with several faces none is the default.
  const heightMm = faces.find(
    (face) => faces.length === 1 || face.heightMm === markedHeightMm,
  )?.heightMm;
  const geometry = tool && heightMm !== undefined ? { ...tool, heightMm } : undefined;

  function changePlacement(newPlacement: Placement): void {
    setPlacement(newPlacement);
    setMarkedHeightMm(undefined);
  }

  function renderNextStep(): ReactNode {
    if (!hasToolSize) return <Notice tone="error" message={t("setup.dxf.implausibleSize")} />;
    if (!tool) return <Notice tone="warning" message={t(`setup.dxf.notFound.${placement.kind}`)} />;
    return !geometry && <Notice tone="primary" message={t("setup.dxf.markFace")} />;
  }

  const preview = tool ? (
    <ToolPreview tool={geometry ?? tool} faces={faces} onMarkFace={setMarkedHeightMm} />
  ) : (
    <ToolDrawing tool={{ profilePolygon: points }} style={styles.drawing} />
  );
  const footer = (
    <>
      {renderNextStep()}
      <Button
        label={t("setup.dxf.confirm")}
        isDisabled={!geometry}
        onPress={() => geometry && onConfirm(geometry)}
      />
    </>
  );

  return (
    <EditorPanel preview={preview} footer={footer}>
      {outlines.length > 1 && (
        <ChoiceField
          label={t("setup.dxf.outline", { outlineCount: outlines.length })}
          options={outlines.map((value, index) => ({
            value,
            label: `${index + 1}. ${t(`setup.tools.kinds.${value.orientation.kind}`)}`,
          }))}
          value={placement.outline}
          onChange={(outline) => changePlacement(createPlacement(outline))}
        />
      )}
      <FieldGrid>
        <Button
          isCompact
          variant="neutral"
          icon="rotate-right"
          label={t("setup.dxf.rotate")}
          onPress={() => changePlacement(rotatePlacement(placement))}
        />
        <Button
          isCompact
          variant="neutral"
          icon="flip-horizontal"
          label={t("setup.dxf.mirror")}
          onPress={() => setPlacement({ ...placement, isMirrored: !placement.isMirrored })}
        />
      </FieldGrid>
      {tools.length > 1 && (
        <ChoiceField
          label={t("setup.dxf.groove")}
          options={tools.map((die, value) => ({
            value,
            label: t("setup.tools.names.vDie", formatToolSizes(die, length)),
          }))}
          value={placement.featureIndex}
          onChange={(featureIndex) => setPlacement({ ...placement, featureIndex })}
        />
      )}
      {tool && (
        <SeatingFaceField
          kind={tool.kind}
          faces={faces}
          heightMm={heightMm}
          onChange={setMarkedHeightMm}
        />
      )}
      {tool && <MeasuredSizes tool={tool} />}
      <ChoiceField
        label={t("setup.dxf.kind")}
        options={KINDS.map((value) => ({ value, label: t(`setup.tools.kinds.${value}`) }))}
        value={placement.kind}
        onChange={(kind) => changePlacement(changePlacementKind(placement, kind))}
      />
      <ChoiceField
        label={t("setup.dxf.unit")}
        helperText={placement.outline.isUnitInferred ? t("setup.dxf.unitInferred") : undefined}
        options={DRAWING_UNITS.map((value) => ({ value, label: t(`setup.dxf.units.${value}`) }))}
        value={placement.unit}
        onChange={(unit) => changePlacement({ ...placement, unit })}
      />
    </EditorPanel>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1 },
});
