import { summarizePlan } from "@bendline/bending";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../../common/components/Card";
import { Statistic } from "../../../common/components/Statistic";
import { Text } from "../../../common/components/Text";
import { SelectField } from "../../../common/fields/SelectField";
import type { PlannedPart } from "../../../common/steps/plannedPart";
import { formatRecordName } from "../../../common/text/formatRecordName";
import { sortByName } from "../../../common/text/names";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { isLive } from "../../../services/api/recordRules";
import type { Machine } from "../../../services/api/records";
import { useSequenceStyles } from "../styles/useSequenceStyles";

type Props = { planned: PlannedPart; onMachineChange: (machine: Machine) => void };

export function SequenceSummary({ planned: { input, plan }, onMachineChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useSequenceStyles();
  const { machines } = useOpenPart();
  const summary = summarizePlan(input.part, plan);
  const options = sortByName(machines)
    .filter((machine) => isLive(machine) || machine === input.machine)
    .map((machine) => ({ value: machine, label: formatRecordName(machine, t) }));

  return (
    <Card style={styles.summary}>
      <SelectField
        label={t("steps.machine")}
        options={options}
        value={input.machine}
        onChange={onMachineChange}
        style={styles.machineField}
      />
      <Statistic
        label={t("sequence.summary.toolChanges")}
        value={String(summary.toolChangeCount)}
      />
      <Statistic label={t("sequence.summary.handling")} value={String(summary.handlingCount)} />
      {summary.criticalCount > 0 && (
        <Statistic
          label={t("sequence.summary.critical")}
          value={String(summary.directCriticalCount)}
          suffix={t("sequence.summary.criticalTotal", { total: summary.criticalCount })}
        />
      )}
      <Text variant="bodySmall" color="secondaryText" style={styles.fullWidth}>
        {t("sequence.summary.axes", { unit: t(`settings.unit.${input.machine.lengthUnit}`) })}
      </Text>
    </Card>
  );
}
