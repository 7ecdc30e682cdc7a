import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Icon } from "../common/components/Icon";
import { Text } from "../common/components/Text";
import { PART_STEPS, type PartStep } from "../common/routes";
import { usePartHeaderStyles } from "./usePartHeaderStyles";

export type StepSelectorProps = {
  currentStep: PartStep;
  /** The steps that can be opened are the first `reachableCount`. */
  reachableCount: number;
  onSelect: (step: PartStep) => void;
};

export const Stepper = memo(function Stepper({
  currentStep,
  reachableCount,
  onSelect,
}: StepSelectorProps): ReactNode {
  const { t } = useTranslation();
  const styles = usePartHeaderStyles();

  function renderStep(step: PartStep, index: number): ReactNode {
    const isCurrent = step === currentStep;
    const isReachable = index < reachableCount;
    const isDone = index < Math.min(PART_STEPS.indexOf(currentStep), reachableCount - 1);
    const idleColor = isReachable ? "text" : "secondaryText";
    return (
      <TouchableRipple
        key={step}
        borderless
        role="tab"
        aria-label={t(`part.steps.${step}`)}
        aria-selected={isCurrent}
        disabled={!isReachable && !isCurrent}
        onPress={() => onSelect(step)}
        style={[styles.step, isCurrent && styles.currentStep]}
      >
        <>
          <View
            style={[styles.marker, isDone && styles.doneMarker, isCurrent && styles.currentMarker]}
          >
            {isDone ? (
              <Icon name="check" size={16} color="onPrimaryContainer" />
            ) : (
              <Text variant="labelSmall" color={isCurrent ? "onPrimary" : idleColor}>
                {index + 1}
              </Text>
            )}
          </View>
          <Text
            variant="labelLarge"
            color={isCurrent ? "onPrimaryContainer" : idleColor}
            numberOfLines={1}
            style={styles.shrinking}
          >
            {t(`part.steps.${step}`)}
          </Text>
        </>
      </TouchableRipple>
    );
  }

  return (
    <View role="tablist" aria-label={t("part.stepList")} style={styles.stepper}>
      {PART_STEPS.map(renderStep)}
    </View>
  );
});
