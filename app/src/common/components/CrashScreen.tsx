import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";
import { Text } from "./Text";

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        tone="error"
        icon="alert-circle-outline"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      >
        <Button icon="restart" label={t("common.crash.action")} onPress={resetErrorBoundary} />
      </EmptyState>
      <Text
        selectable
        variant="bodySmall"
        color="secondaryText"
        numberOfLines={3}
        style={styles.details}
      >
        {String(error)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { textAlign: "center" },
});
