import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { joinDetails } from "../../../common/text/joinDetails";
import { compareNames } from "../../../common/text/names";
import { formatQuantity } from "../../../common/units/formatQuantity";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useServices } from "../../../context/ServicesProvider";
import type { RecordInput } from "../../../services/api/records";
import { EmptyTab } from "../components/EmptyTab";
import { RecordList } from "../components/RecordList";
import { HeaderAction } from "../components/SetupHeader";
import { TabLayout } from "../components/TabLayout";
import { useRecordSelection } from "../hooks/useRecordSelection";
import { createDefaultMachine } from "../starterSet";
import { MachineEditor } from "./MachineEditor";
import { getTonnageQuantity } from "./machineSchema";

export function MachinesTab(): ReactNode {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { lengthUnit } = useUnits();
  const selection = useRecordSelection("machines", compareNames);
  const { query, records, selected, selectRecord, setSelected } = selection;

  function addMachine(): void {
    selectRecord({ ...createDefaultMachine(lengthUnit), id: generateId(), name: "" });
  }

  function formatSummary(machine: RecordInput<"machines">): string {
    return joinDetails(
      formatQuantity(machine.maxTonnage, getTonnageQuantity(machine.forceUnit)),
      t(`setup.machines.choices.${machine.lengthUnit}`),
      machine.ramReference ? t("setup.reference.isSet") : t("setup.reference.isNotSet"),
    );
  }

  return (
    <TabLayout
      queries={[query]}
      actions={<HeaderAction icon="plus" label={t("setup.machines.add")} onPress={addMachine} />}
      list={
        records.length > 0 ? (
          <RecordList selection={selection} formatSummary={formatSummary} />
        ) : (
          <EmptyTab collection="machines" />
        )
      }
      detail={
        selected && {
          title: selected.name || t("setup.machines.new"),
          content: <MachineEditor key={selected.id} machine={selected} />,
          onClose: () => setSelected(undefined),
        }
      }
    />
  );
}
