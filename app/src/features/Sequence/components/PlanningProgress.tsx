import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { Button } from "../../../common/components/Button";
import { Card } from "../../../common/components/Card";
import { Text } from "../../../common/components/Text";
import { useDelayedFlag } from "../../../common/hooks/useDelayedFlag";
import type { AutoSequence } from "../hooks/useAutoSequence";
import { useSequenceStyles } from "../styles/useSequenceStyles";

/** Appears once a search has run for 400 ms. */
export function PlanningProgress({ progress, cancelSearch }: AutoSequence): ReactNode {
  const { t } = useTranslation();
  const styles = useSequenceStyles();
  if (!useDelayedFlag(progress !== null)) return null;

  return (
    <Card style={styles.progress}>
      <View style={styles.progressText}>
        <Text variant="titleMedium">{t("sequence.planning")}</Text>
        <View style={styles.progressBar}>
          <ProgressBar
            progress={progress ?? 0}
            accessibilityLabel={t("sequence.planning")}
            style={styles.progressBar}
          />
        </View>
      </View>
      <Button isCompact variant="neutral" label={t("common.cancel")} onPress={cancelSearch} />
    </Card>
  );
}
