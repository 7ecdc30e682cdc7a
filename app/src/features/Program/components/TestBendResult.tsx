import type { TestBendCheck } from "@bendline/bending";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ButtonProps } from "../../../common/components/Button";
import { Notice } from "../../../common/components/Notice";
import { useDelayedFlag } from "../../../common/hooks/useDelayedFlag";
import { TYPING_DELAY_MS } from "../../../common/theme/metrics";
import { formatQuantity } from "../../../common/units/formatQuantity";
import { ANGLE } from "../../../common/units/quantities";

type Props = {
  check: TestBendCheck;
  /** Formats a depth from sheet contact as the Y that the operator uses. */
  formatDepth: (depthMm: number) => string;
  /** Replaces the typed angle with 180° minus it. */
  swapAction: ButtonProps;
};

export function TestBendResult({ check, formatDepth, swapAction }: Props): ReactNode {
  const { t } = useTranslation();
  const isProblemShown = useDelayedFlag(check.status !== "accepted", TYPING_DELAY_MS);
  const deviation = formatQuantity(Math.abs(check.deviationDeg), ANGLE);

  if (check.status === "accepted") {
    return (
      <Notice
        tone="success"
        title={t("program.testBend.result", { depth: formatDepth(check.correctedDepthMm) })}
        message={t("program.testBend.resultMessage")}
      />
    );
  }
  if (!isProblemShown) return null;
  if (check.isSwapLikely)
    return (
      <Notice
        tone="warning"
        message={t("program.testBend.swapped", { deviation })}
        action={swapAction}
      />
    );
  if (check.status === "refused")
    return <Notice tone="error" message={t(`program.testBend.refusals.${check.reason}`)} />;
  return <Notice tone="warning" message={t("program.testBend.questioned", { deviation })} />;
}
