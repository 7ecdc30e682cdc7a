import { moveStep } from "@bendline/bending";
import { useCallback, useState, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { Screen } from "../../../common/components/Screen";
import { StepDrawing } from "../../../common/drawings/machine/StepDrawing";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { describeStep } from "../../../common/steps/describeStep";
import {
  hasStepError,
  type PlannedPart,
  type PlannedStep,
} from "../../../common/steps/plannedPart";
import { useTextContext } from "../../../common/steps/useTextContext";
import { useServices } from "../../../context/ServicesProvider";
import type { Tool } from "../../../services/api/records";
import type { AutoSequence } from "../hooks/useAutoSequence";
import { useErrorHaptic } from "../hooks/useErrorHaptic";
import type { SequenceEditor } from "../hooks/useSequenceEditor";
import { useSequenceStyles } from "../styles/useSequenceStyles";
import { PlanningProgress } from "./PlanningProgress";
import { SequenceSummary } from "./SequenceSummary";
import { SequenceToolbar } from "./SequenceToolbar";
import { StepActions } from "./StepActions";
import { StepFixes } from "./StepFixes";
import { StepRow } from "./StepRow";
import { ToolPicker } from "./ToolPicker";

type Props = PropsWithChildren<{
  planned: PlannedPart;
  editor: SequenceEditor;
  autoSequence: AutoSequence;
  onOpenSize: () => void;
}>;

function getStepKey({ bendIndex }: PlannedStep): string {
  return String(bendIndex);
}

/** The steps beside a large drawing of the selected one. `children` are notices above the steps. */
export function SequenceEditorView({
  planned,
  editor,
  autoSequence,
  onOpenSize,
  children,
}: Props): ReactNode {
  const styles = useSequenceStyles();
  const context = useTextContext();
  const { isPhone } = useLayout();
  const { haptics } = useServices().device;
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const {
    steps,
    input: { machine },
  } = planned;
  const firstErrorIndex = steps.findIndex(hasStepError);
  // The selection follows its bend when the order changes.
  const [selectedBendIndex, selectBend] = useState(steps[Math.max(firstErrorIndex, 0)].bendIndex);
  const [pickedKind, setPickedKind] = useState<Tool["kind"] | null>(null);
  const selectedIndex = Math.max(
    steps.findIndex(({ bendIndex }) => bendIndex === selectedBendIndex),
    0,
  );
  const selectedStep = steps[selectedIndex];
  useErrorHaptic(steps);

  const openToolPicker = useCallback((bendIndex: number, kind: Tool["kind"]): void => {
    selectBend(bendIndex);
    setPickedKind(kind);
  }, []);

  function renderStep({ item, index }: { item: PlannedStep; index: number }): ReactNode {
    const hasFixes =
      item.issues.length > 0 && (index === selectedIndex || index === firstErrorIndex);
    return (
      <StepRow
        step={item}
        index={index}
        machine={machine}
        isSelected={index === selectedIndex}
        onSelect={selectBend}
        onPickTool={openToolPicker}
      >
        {hasFixes && (
          <StepFixes planned={planned} stepIndex={index} editor={editor} onOpenSize={onOpenSize} />
        )}
      </StepRow>
    );
  }

  function handleDragEnd({ fromIndex, toIndex }: { fromIndex: number; toIndex: number }): void {
    selectBend(steps[fromIndex].bendIndex);
    if (fromIndex !== toIndex) editor.setSteps(moveStep(steps, fromIndex, toIndex));
  }

  const summary = <SequenceSummary planned={planned} onMachineChange={editor.setMachine} />;

  return (
    <Screen style={styles.screen}>
      <View style={styles.drawingColumn}>
        <StepDrawing
          step={selectedStep}
          stepIndex={selectedIndex}
          pose="formed"
          maxReach={2}
          backgaugeText={describeStep(selectedStep, machine, context).backgauge.text}
          style={styles.fill}
        />
        <StepActions steps={steps} stepIndex={selectedIndex} editor={editor} />
      </View>
      <View style={styles.listColumn}>
        <SequenceToolbar planned={planned} editor={editor} autoSequence={autoSequence} />
        <PlanningProgress {...autoSequence} />
        <Animated.ScrollView
          ref={scrollViewRef}
          style={styles.fill}
          contentContainerStyle={styles.listContent}
        >
          {children}
          <Sortable.Grid
            customHandle
            data={steps}
            keyExtractor={getStepKey}
            renderItem={renderStep}
            scrollableRef={scrollViewRef}
            rowGap={12}
            overDrag="vertical"
            activeItemScale={1}
            inactiveItemOpacity={0.7}
            enableActiveItemSnap={false}
            dragActivationDelay={0}
            itemEntering={null}
            itemExiting={null}
            itemsLayoutTransitionMode="reorder"
            onOrderChange={haptics.playTick}
            onDragEnd={handleDragEnd}
          />
          {isPhone && summary}
        </Animated.ScrollView>
        {!isPhone && summary}
      </View>
      {pickedKind && (
        <ToolPicker
          planned={planned}
          stepIndex={selectedIndex}
          kind={pickedKind}
          onChange={editor.setSteps}
          onDismiss={() => setPickedKind(null)}
        />
      )}
    </Screen>
  );
}
