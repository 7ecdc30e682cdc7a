import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../common/components/Notice";
import { useDelayedFlag } from "../../../common/hooks/useDelayedFlag";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import type { ProgramUpdate } from "./useProgramUpdate";

type Props = { update?: ProgramUpdate; isBetweenPieces: boolean; onReview: () => void };

export function UpdateNotice({ update, isBetweenPieces, onReview }: Props): ReactNode {
  const { t } = useTranslation();
  const { isDeleted } = useOpenPart();
  // The operator's own correction reaches the run and the shop's records at different moments.
  const isUpdateShown = useDelayedFlag(update !== undefined);

  if (update?.isDepthUnsafe) return <Notice tone="error" message={t("run.update.unsafe")} />;
  if (isDeleted)
    return (
      <Notice tone="warning" title={t("part.deleted.title")} message={t("part.deleted.message")} />
    );
  if (!isUpdateShown) return null;
  return isBetweenPieces ? (
    <Notice
      tone="info"
      title={t("run.update.title")}
      action={{ label: t("run.update.review"), onPress: onReview }}
    />
  ) : (
    <Notice tone="info" title={t("run.update.title")} message={t("run.update.pending")} />
  );
}
