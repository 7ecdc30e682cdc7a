import {
  buildTemplateTool,
  TOOL_TEMPLATES,
  type ToolGeometry,
  type ToolTemplate,
} from "@bendline/bending";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { OptionsMenu } from "../../../common/components/OptionsMenu";
import { ToolDrawing } from "../../../common/drawings/ToolDrawing";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { createCopyName } from "../../../common/text/createCopyName";
import { compareTools } from "../../../common/text/toolOrder";
import { formatShortLength } from "../../../common/units/formatQuantity";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useServices } from "../../../context/ServicesProvider";
import type { RecordInput } from "../../../services/api/records";
import { EmptyTab } from "../components/EmptyTab";
import { RecordList } from "../components/RecordList";
import { HeaderAction } from "../components/SetupHeader";
import { NARROW_DETAIL_WIDTH, TabLayout } from "../components/TabLayout";
import { useRecordSelection } from "../hooks/useRecordSelection";
import { useSetup } from "../hooks/useSetup";
import { ImportView } from "../toolImport/ImportView";
import { useDxfImport } from "../toolImport/useDxfImport";
import { OutlineToolEditor } from "./OutlineToolEditor";
import { TemplateToolEditor } from "./TemplateToolEditor";
import { formatToolSizes, suggestToolName } from "./toolText";

const MIN_CARD_WIDTH = 180;

export function ToolsTab(): ReactNode {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { length } = useUnits();
  const { isWide } = useLayout();
  const { confirmDiscard } = useSetup();
  const listWidth = useWindowDimensions().width - (isWide ? NARROW_DETAIL_WIDTH : 0);
  const selection = useRecordSelection("tools", compareTools);
  const { query, records, selected, selectRecord, setSelected } = selection;
  const { importState, pickFile, closeImport } = useDxfImport();

  function addTool(template: ToolTemplate): void {
    const tool = buildTemplateTool(template);
    selectRecord({ ...tool, id: generateId(), name: suggestToolName(t, tool, length) });
  }

  function addImportedTool(geometry: ToolGeometry, name: string): void {
    setSelected({ ...geometry, id: generateId(), name });
    closeImport();
  }

  function formatSummary(tool: RecordInput<"tools">): string {
    return t("setup.tools.summary", {
      kind: t(`setup.tools.kinds.${tool.kind}`),
      radius: formatToolSizes(tool, length).radius,
      height: formatShortLength(tool.heightMm, length),
    });
  }

  function renderEditor(tool: RecordInput<"tools">): ReactNode {
    const duplicateTool = (): void =>
      selectRecord({
        ...tool,
        id: generateId(),
        version: undefined,
        name: createCopyName(tool.name, t),
      });
    return tool.template ? (
      <TemplateToolEditor
        key={tool.id}
        tool={tool}
        template={tool.template}
        onDuplicate={duplicateTool}
      />
    ) : (
      <OutlineToolEditor key={tool.id} tool={tool} onDuplicate={duplicateTool} />
    );
  }

  if (importState) {
    return (
      <ImportView
        state={importState}
        onPickFile={pickFile}
        onConfirm={addImportedTool}
        onClose={closeImport}
      />
    );
  }

  const actions = (
    <>
      <HeaderAction
        isTonal
        icon="file-import-outline"
        label={t("setup.dxf.title")}
        onPress={() => confirmDiscard(pickFile)}
      />
      <OptionsMenu
        options={TOOL_TEMPLATES.map((template) => ({
          label: t(`setup.tools.templates.${template}`),
          onPress: () => addTool(template),
        }))}
        renderAnchor={(openMenu) => (
          <HeaderAction icon="plus" label={t("setup.tools.add")} onPress={openMenu} />
        )}
      />
    </>
  );
  const grid = (
    <RecordList
      selection={selection}
      columnCount={Math.max(2, Math.floor(listWidth / MIN_CARD_WIDTH))}
      formatSummary={formatSummary}
      renderDrawing={(tool) => <ToolDrawing tool={tool} style={styles.drawing} />}
    />
  );

  return (
    <TabLayout
      isListWide
      queries={[query]}
      actions={actions}
      list={records.length > 0 ? grid : <EmptyTab collection="tools" />}
      detail={
        selected && {
          title: selected.version === undefined ? t("setup.tools.new") : selected.name,
          content: renderEditor(selected),
          onClose: () => setSelected(undefined),
        }
      }
    />
  );
}

const styles = StyleSheet.create({
  drawing: { height: 130 },
});
