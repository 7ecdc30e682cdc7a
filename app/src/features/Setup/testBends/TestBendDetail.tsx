import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "../../../common/components/Text";
import { useUnits } from "../../../common/units/UnitsProvider";
import { EditorPanel } from "../components/EditorPanel";
import { PreviewCanvas } from "../components/PreviewCanvas";
import { createDepthPlotShapes } from "../drawings/depthPlotShapes";
import type { TestBendGroup } from "./groupTestBends";
import { TestBendRow } from "./TestBendRow";

export function TestBendDetail({
  group,
  summary,
}: {
  group: TestBendGroup;
  summary: string;
}): ReactNode {
  const { t } = useTranslation();
  const { fineLength } = useUnits();
  const plot = (
    <PreviewCanvas
      hasGrid={false}
      label={t("setup.testBends.plot")}
      createShapes={(size) => createDepthPlotShapes({ t, length: fineLength, size }, group)}
    />
  );
  return (
    <EditorPanel preview={plot}>
      <Text color="secondaryText">{summary}</Text>
      {group.entries.map((entry) => (
        <TestBendRow key={entry.testBend.id} entry={entry} machine={group.machine} />
      ))}
    </EditorPanel>
  );
}
