import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/components/Button";
import { EmptyState } from "../common/components/EmptyState";
import { KeypadProvider } from "../common/fields/KeypadProvider";
import type { PartRoute, PartStep } from "../common/routes";
import { useOpenPart } from "../context/part/OpenPartProvider";

const SIZED_ROUTES: PartRoute[] = ["Adjust", "Sequence", "Simulate", "Program"];

type Props = PropsWithChildren<{
  route: PartRoute;
  onOpenStep: (step: PartStep) => void;
  onClose: () => void;
}>;

/** Shows a step only for a part that it can work on, and commits the part when the step is left. */
export function StepGuard({ route, onOpenStep, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { isDeleted, sizedPart, commitContent } = useOpenPart();
  const commitOnUnmount = useEffectEvent(commitContent);
  useEffect(() => () => commitOnUnmount(), []);

  // Run works from its own copy of the program, so that it can finish the piece in hand.
  if (isDeleted && route !== "Run") {
    return (
      <EmptyState
        icon="delete-outline"
        title={t("part.deleted.title")}
        message={t("part.deleted.message")}
      >
        <Button label={t("part.allParts")} onPress={onClose} />
      </EmptyState>
    );
  }
  if (SIZED_ROUTES.includes(route) && !sizedPart?.isProfileValid) {
    return (
      <EmptyState
        icon="ruler"
        title={t("part.notSized.title")}
        message={t("part.notSized.message")}
      >
        <Button label={t("part.notSized.action")} onPress={() => onOpenStep("Size")} />
      </EmptyState>
    );
  }
  if (SIZED_ROUTES.includes(route) && route !== "Adjust" && !sizedPart?.isBlankValid) {
    return (
      <EmptyState
        icon="ruler"
        title={t("part.invalidBlank.title")}
        message={t("part.invalidBlank.message")}
      >
        <Button label={t("part.invalidBlank.action")} onPress={() => onOpenStep("Adjust")} />
      </EmptyState>
    );
  }
  return <KeypadProvider>{children}</KeypadProvider>;
}
