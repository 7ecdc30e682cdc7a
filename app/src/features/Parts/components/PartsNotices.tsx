import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../common/components/Notice";
import type { RootScreenProps } from "../../../common/routes";
import { useLiveRecords } from "../../../context/useRecords";
import { useSyncState } from "../../../context/useSync";
import { useUnfinishedRun } from "../../../context/useUnfinishedRun";
import { usePartsStyles } from "../styles/usePartsStyles";

/** What to do before choosing a part: finish a run, or set the shop up. */
export function PartsNotices({
  navigation,
}: Pick<RootScreenProps<"Parts">, "navigation">): ReactNode {
  const { t } = useTranslation();
  const styles = usePartsStyles();
  const run = useUnfinishedRun();
  const isLoaded = useSyncState("isLoaded");
  const hasNoMachine = useLiveRecords("machines").data?.length === 0;

  return (
    <>
      {run && (
        <Notice
          tone="primary"
          icon="play-circle-outline"
          title={run.partName}
          message={run.progressText}
          style={styles.notice}
          action={{
            label: t("run.resume"),
            onPress: () => navigation.navigate("Part", run.routeParams),
          }}
        />
      )}
      {isLoaded && hasNoMachine && (
        <Notice
          tone="primary"
          icon="tools"
          title={t("parts.setupNeeded.title")}
          message={t("parts.setupNeeded.message")}
          style={styles.notice}
          action={{ label: t("common.openSetup"), onPress: () => navigation.navigate("Setup") }}
        />
      )}
    </>
  );
}
