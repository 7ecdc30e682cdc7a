import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

type Props = { title: string; message: string; onRetry: () => void };

export function FailureState({ title, message, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState tone="error" icon="alert-circle-outline" title={title} message={message}>
      <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
