import type { TFunction } from "i18next";

import type { RootStackParamList } from "../common/routes";
import type { TextContext } from "../common/steps/describeIssue";
import { useTextContext } from "../common/steps/useTextContext";
import { joinDetails } from "../common/text/joinDetails";
import { formatQuantity } from "../common/units/formatQuantity";
import { LENGTH } from "../common/units/quantities";
import { isLive } from "../services/api/recordRules";
import type { Part } from "../services/api/records";
import type { ShopServices } from "../services/shop/openShop";
import { useShopQuery } from "./useShop";

export type RunProgress = {
  /** Null between two pieces. */
  stepIndex: number | null;
  stepCount: number;
  blankLengthMm: number;
  completedPieceCount: number;
  /** Null when the operator entered no count. */
  pieceCount: number | null;
};

type UnfinishedRun = {
  partName: string;
  /** `Step 3 of 4 · piece 3 of 20 · blank 186.10 mm` */
  progressText: string;
  routeParams: RootStackParamList["Part"];
};

/** The local state key whose value is the ID of the part that was run last. */
export const LAST_RUN_KEY = "lastRunPartId";

/** The local state key of a part's run. Its value has a `progress` field. */
export function getRunKey(partId: string): string {
  return `run:${partId}`;
}

export function formatRunStep({ stepIndex, stepCount }: RunProgress, t: TFunction): string {
  if (stepIndex === null) return t("run.progress.betweenPieces");
  return t("steps.stepOf", { number: stepIndex + 1, total: stepCount });
}

export function formatRunPiece(progress: RunProgress, t: TFunction): string {
  const { stepIndex, completedPieceCount: count, pieceCount: total } = progress;
  if (stepIndex === null) {
    return total === null
      ? t("run.progress.done", { count })
      : t("run.progress.doneOf", { count, total });
  }
  const number = count + 1;
  return total === null
    ? t("run.progress.piece", { number })
    : t("run.progress.pieceOf", { number, total });
}

export function formatRunProgress(progress: RunProgress, { t, lengthUnit }: TextContext): string {
  const length = formatQuantity(progress.blankLengthMm, LENGTH[lengthUnit]);
  return joinDetails(
    formatRunStep(progress, t),
    formatRunPiece(progress, t),
    t("run.progress.blank", { length }),
  );
}

async function findLastRun({
  localState,
  records,
}: ShopServices): Promise<{ part: Part; progress: RunProgress } | null> {
  const partId = await localState.get<string>(LAST_RUN_KEY);
  if (partId === null) return null;
  const run = await localState.get<{ progress: RunProgress }>(getRunKey(partId));
  const part = await records.find("parts", partId);
  return run && part && isLive(part) ? { part, progress: run.progress } : null;
}

/** The run that was last worked on with this device, until it is ended or its part is deleted. */
export function useUnfinishedRun(): UnfinishedRun | undefined {
  const context = useTextContext();
  const { data } = useShopQuery(["unfinishedRun"], ["localState", "parts"], findLastRun);
  if (!data) return undefined;
  return {
    partName: data.part.name,
    progressText: formatRunProgress(data.progress, context),
    routeParams: { partId: data.part.id, screen: "Run", params: { shouldResume: true } },
  };
}
