import type { ToolGeometry } from "@bendline/bending";
import { usePreventRemove } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../common/components/EmptyState";
import { Screen } from "../../../common/components/Screen";
import { ScreenHeader } from "../../../common/components/ScreenHeader";
import { ImportFailure } from "./ImportFailure";
import { OutlineReview } from "./OutlineReview";
import type { ImportState } from "./useDxfImport";

type Props = {
  state: ImportState;
  onPickFile: () => void;
  onConfirm: (geometry: ToolGeometry, name: string) => void;
  onClose: () => void;
};

export function ImportView({
  state: { fileName, outlines, error },
  onPickFile,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  usePreventRemove(true, onClose);

  function renderContent(): ReactNode {
    if (error) return <ImportFailure error={error} onPickFile={onPickFile} />;
    // Parsing blocks the JavaScript thread, so a delayed spinner would never appear.
    if (!outlines) return <EmptyState icon="file-search-outline" title={t("setup.dxf.reading")} />;
    return (
      <OutlineReview
        outlines={outlines}
        onConfirm={(geometry) => onConfirm(geometry, fileName.replace(/\.dxf$/i, ""))}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t("setup.dxf.title")} subtitle={fileName} onBack={onClose} />}
    >
      {renderContent()}
    </Screen>
  );
}
