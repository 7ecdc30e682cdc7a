import {
  getOppositeSide,
  isPunchReversible,
  moveStep,
  updateStep,
  type StepChanges,
} from "@bendline/bending";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Icon, type IconName } from "../../../common/components/Icon";
import { memoizePressable } from "../../../common/components/memoizePressable";
import { Text } from "../../../common/components/Text";
import type { PlannedStep } from "../../../common/steps/plannedPart";
import type { SequenceEditor } from "../hooks/useSequenceEditor";
import { useSequenceStyles } from "../styles/useSequenceStyles";

type Props = { steps: PlannedStep[]; stepIndex: number; editor: SequenceEditor };

type Action = { icon: IconName; label: string; isEnabled: boolean; onPress: () => void };

const ActionButton = memoizePressable(function ActionButton({
  icon,
  label,
  isEnabled,
  onPress,
}: Action): ReactNode {
  const styles = useSequenceStyles();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={!isEnabled}
      onPress={onPress}
      style={[styles.action, !isEnabled && styles.disabled]}
    >
      <>
        <Icon name={icon} size={24} />
        <Text variant="labelSmall" maxFontSizeMultiplier={1.1} style={styles.centeredText}>
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
});

/** The edits of the selected step. Moving it by button is the alternative to dragging. */
export function StepActions({ steps, stepIndex, editor }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useSequenceStyles();
  const step = steps[stepIndex];

  function changeStep(changes: StepChanges): void {
    editor.setSteps(steps.map((other) => (other === step ? updateStep(step, changes) : other)));
  }

  const actions: Action[] = [
    {
      icon: "arrow-up",
      label: t("sequence.actions.moveUp"),
      isEnabled: stepIndex > 0,
      onPress: () => editor.setSteps(moveStep(steps, stepIndex, stepIndex - 1)),
    },
    {
      icon: "arrow-down",
      label: t("sequence.actions.moveDown"),
      isEnabled: stepIndex < steps.length - 1,
      onPress: () => editor.setSteps(moveStep(steps, stepIndex, stepIndex + 1)),
    },
    {
      icon: "swap-horizontal",
      label: t("sequence.actions.gaugeOtherEnd"),
      isEnabled: true,
      onPress: () => changeStep({ gaugeSide: getOppositeSide(step.gaugeSide) }),
    },
    {
      icon: "flip-horizontal",
      label: t("sequence.actions.reversePunch"),
      isEnabled: step.punchReversed || isPunchReversible(step.punch),
      onPress: () => changeStep({ punchReversed: !step.punchReversed }),
    },
    { icon: "undo", label: t("common.undo"), isEnabled: editor.canUndo, onPress: editor.undoEdit },
  ];

  return (
    <View
      role="toolbar"
      aria-label={t("steps.step", { number: stepIndex + 1 })}
      style={styles.actions}
    >
      {actions.map((action) => (
        <ActionButton key={action.icon} {...action} />
      ))}
    </View>
  );
}
