import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Icon, type IconName } from "../common/components/Icon";
import { OptionsMenu, type MenuOption } from "../common/components/OptionsMenu";
import { Text } from "../common/components/Text";
import { PART_STEPS, type PartStep } from "../common/routes";
import { DETAIL_SEPARATOR } from "../common/text/joinDetails";
import type { StepSelectorProps } from "./Stepper";
import { usePartHeaderStyles } from "./usePartHeaderStyles";

const STEP_ICONS: Record<PartStep, IconName> = {
  Sketch: "numeric-1-circle-outline",
  Size: "numeric-2-circle-outline",
  Adjust: "numeric-3-circle-outline",
  Sequence: "numeric-4-circle-outline",
  Simulate: "numeric-5-circle-outline",
  Program: "numeric-6-circle-outline",
};

type Props = StepSelectorProps & { partName: string; onRename: () => void; onClose: () => void };

/** The phone's stepper: the title of the current step, which opens a menu of all steps. */
export function StepMenu({
  currentStep,
  reachableCount,
  partName,
  onSelect,
  onRename,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = usePartHeaderStyles();
  const title = t(`part.steps.${currentStep}`);
  const position = t("part.stepPosition", {
    number: PART_STEPS.indexOf(currentStep) + 1,
    total: PART_STEPS.length,
  });
  const options: MenuOption[] = [
    ...PART_STEPS.map((step, index) => ({
      label: t(`part.steps.${step}`),
      icon: STEP_ICONS[step],
      isSelected: step === currentStep,
      isDisabled: index >= reachableCount,
      onPress: () => onSelect(step),
    })),
    { label: t("part.renameTitle"), icon: "pencil-outline", onPress: onRename },
    { label: t("part.allParts"), icon: "format-list-bulleted", onPress: onClose },
  ];

  function renderAnchor(openMenu: () => void): ReactNode {
    return (
      <TouchableRipple
        borderless
        role="button"
        aria-label={t("part.stepMenu", { step: title, position })}
        onPress={openMenu}
        style={styles.title}
      >
        <>
          <View style={styles.row}>
            <Text variant="titleLarge">{title}</Text>
            <Icon name="menu-down" />
          </View>
          <View style={styles.row}>
            <Text
              variant="bodySmall"
              color="secondaryText"
              numberOfLines={1}
              style={styles.shrinking}
            >
              {partName}
            </Text>
            <Text variant="bodySmall" color="secondaryText" style={styles.fixed}>
              {DETAIL_SEPARATOR + position}
            </Text>
          </View>
        </>
      </TouchableRipple>
    );
  }

  return <OptionsMenu options={options} renderAnchor={renderAnchor} style={styles.growing} />;
}
