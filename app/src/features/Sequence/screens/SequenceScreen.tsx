import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../common/components/Button";
import { EmptyState } from "../../../common/components/EmptyState";
import { LoadingState } from "../../../common/components/LoadingState";
import type { PartScreenProps } from "../../../common/routes";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { usePlannedPart } from "../../../context/part/usePlannedPart";
import { isLive } from "../../../services/api/recordRules";
import { SequencePlanner } from "../components/SequencePlanner";

export function SequenceScreen({ navigation }: PartScreenProps<"Sequence">): ReactNode {
  const { t } = useTranslation();
  const { machines, tools } = useOpenPart();
  const { input, planned } = usePlannedPart();
  const hasMachine = machines.some(isLive);
  const hasPunchAndDie = new Set(tools.filter(isLive).map(({ kind }) => kind)).size === 2;

  if (!hasMachine || !hasPunchAndDie) {
    return (
      <EmptyState
        icon="tools"
        title={t("sequence.setupNeeded.title")}
        message={t("sequence.setupNeeded.message")}
      >
        <Button
          label={t("common.openSetup")}
          onPress={() => navigation.navigate("Setup", { tab: hasMachine ? "tools" : "machines" })}
        />
      </EmptyState>
    );
  }
  if (!input) return <LoadingState />;
  return (
    <SequencePlanner
      input={input}
      planned={planned}
      onOpenStep={(step) => navigation.popTo(step)}
    />
  );
}
