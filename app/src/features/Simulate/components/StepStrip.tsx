import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type ScrollViewInstance } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Text } from "../../../common/components/Text";
import { StepThumbnail } from "../../../common/drawings/machine/StepThumbnail";
import { useLayout } from "../../../common/layout/LayoutProvider";
import type { PlannedStep } from "../../../common/steps/plannedPart";
import { useSimulateStyles } from "../styles/useSimulateStyles";

const THUMBNAIL_SIZE = { width: 88, height: 76 };
const PHONE_THUMBNAIL_SIZE = { width: 64, height: 52 };
const ITEM_SPACING = 12;

type Props = { steps: PlannedStep[]; stepIndex: number; onSelect: (stepIndex: number) => void };

export function StepStrip({ steps, stepIndex, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useSimulateStyles();
  const size = useLayout().isPhone ? PHONE_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(stepIndex - 2, 0) * (size.width + ITEM_SPACING),
    });
  }, [stepIndex, size]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {steps.map((step, index) => (
        <TouchableRipple
          key={step.bendIndex}
          borderless
          role="button"
          aria-label={t("steps.step", { number: index + 1 })}
          aria-selected={index === stepIndex}
          onPress={() => onSelect(index)}
          style={[styles.stripItem, index === stepIndex && styles.selectedStripItem]}
        >
          <>
            <StepThumbnail step={step} size={size} />
            <Text variant="labelLarge" style={styles.stripNumber}>
              {index + 1}
            </Text>
          </>
        </TouchableRipple>
      ))}
    </ScrollView>
  );
}
