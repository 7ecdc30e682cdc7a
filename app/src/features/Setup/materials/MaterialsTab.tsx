import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { compareNames } from "../../../common/text/names";
import {
  formatExactNumber,
  formatExactQuantity,
  formatQuantity,
} from "../../../common/units/formatQuantity";
import { ANGLE, RATIO } from "../../../common/units/quantities";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useServices } from "../../../context/ServicesProvider";
import type { RecordInput } from "../../../services/api/records";
import { EmptyTab } from "../components/EmptyTab";
import { RecordList } from "../components/RecordList";
import { HeaderAction } from "../components/SetupHeader";
import { TabLayout } from "../components/TabLayout";
import { useRecordSelection } from "../hooks/useRecordSelection";
import { DEFAULT_MATERIAL } from "../starterSet";
import { MaterialEditor } from "./MaterialEditor";
import { STRESS } from "./materialSchema";

export function MaterialsTab(): ReactNode {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { lengthUnit } = useUnits();
  const selection = useRecordSelection("materials", compareNames);
  const { query, records, selected, selectRecord, setSelected } = selection;

  function addMaterial(): void {
    selectRecord({ ...DEFAULT_MATERIAL, id: generateId(), name: "", gaugeTable: undefined });
  }

  function formatSummary(material: RecordInput<"materials">): string {
    return t("setup.materials.summary", {
      tensile: formatQuantity(material.tensileMPa, STRESS[lengthUnit]),
      kFactor: formatExactNumber(material.kFactor, RATIO),
      springback: formatExactQuantity(material.springbackDeg, ANGLE),
    });
  }

  return (
    <TabLayout
      queries={[query]}
      actions={<HeaderAction icon="plus" label={t("setup.materials.add")} onPress={addMaterial} />}
      list={
        records.length > 0 ? (
          <RecordList selection={selection} formatSummary={formatSummary} />
        ) : (
          <EmptyTab collection="materials" />
        )
      }
      detail={
        selected && {
          title: selected.name || t("setup.materials.new"),
          content: <MaterialEditor key={selected.id} material={selected} />,
          onClose: () => setSelected(undefined),
        }
      }
    />
  );
}
