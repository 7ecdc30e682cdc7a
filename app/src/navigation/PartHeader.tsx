import type { NavigationHelpers } from "@react-navigation/native";
import { memo, useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Button } from "../common/components/Button";
import { HeaderBar } from "../common/components/HeaderBar";
import { IconButton } from "../common/components/IconButton";
import { NameDialog } from "../common/components/NameDialog";
import { Text } from "../common/components/Text";
import { useLayout } from "../common/layout/LayoutProvider";
import {
  PART_STEPS,
  type PartRoute,
  type PartStackParamList,
  type PartStep,
} from "../common/routes";
import { describeSheet } from "../common/text/describeSheet";
import { useUnits } from "../common/units/UnitsProvider";
import { useOpenPart } from "../context/part/OpenPartProvider";
import { countReachableSteps } from "./partSteps";
import { StepMenu } from "./StepMenu";
import { Stepper } from "./Stepper";
import { usePartHeaderStyles } from "./usePartHeaderStyles";

type Props = {
  currentStep: PartStep;
  navigation: NavigationHelpers<PartStackParamList>;
  onClose: () => void;
};

function PartTitle({ onRename }: { onRename: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = usePartHeaderStyles();
  const { fineLength } = useUnits();
  const { content, material } = useOpenPart();
  const { name, thicknessMm } = content;
  const subtitle = describeSheet(material, thicknessMm, fineLength, t);
  return (
    <View style={styles.titleArea}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={t("part.renameLabel", { name })}
        onPress={onRename}
        style={styles.title}
      >
        <>
          <Text variant="titleLarge" numberOfLines={1}>
            {name}
          </Text>
          {subtitle !== "" && (
            <Text variant="bodySmall" color="secondaryText" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </>
      </TouchableRipple>
    </View>
  );
}

type NextButtonProps = {
  currentStep: PartStep;
  reachableCount: number;
  onNavigate: (route: PartRoute) => void;
};

const NextButton = memo(function NextButton({
  currentStep,
  reachableCount,
  onNavigate,
}: NextButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = usePartHeaderStyles();
  const { isPhone } = useLayout();
  const reachableSteps = PART_STEPS.slice(0, reachableCount);
  const nextStep = PART_STEPS.at(PART_STEPS.indexOf(currentStep) + 1);

  if (!nextStep) {
    return (
      <Button
        label={t("part.steps.Run")}
        icon="play"
        isCompact={isPhone}
        isDisabled={!reachableSteps.includes(currentStep)}
        onPress={() => onNavigate("Run")}
        style={styles.nextButton}
      />
    );
  }
  // Simulate has a Next of its own, for the next bend.
  const isNamed = nextStep === "Simulate" || nextStep === "Program";
  return (
    <Button
      label={isNamed ? t(`part.steps.${nextStep}`) : t("common.next")}
      icon={isPhone ? undefined : "arrow-right"}
      isIconTrailing
      isCompact={isPhone}
      isDisabled={!reachableSteps.includes(nextStep)}
      onPress={() => onNavigate(nextStep)}
      style={styles.nextButton}
    />
  );
});

/** The header that the six steps share. */
export function PartHeader({ currentStep, navigation, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = usePartHeaderStyles();
  const { isPhone, isWide } = useLayout();
  const openPart = useOpenPart();
  const [isRenaming, setIsRenaming] = useState(false);
  const { name } = openPart.content;
  const reachableCount = countReachableSteps(openPart);
  const onNavigate = useCallback(
    (route: PartRoute) => navigation.navigate(route, undefined, { pop: true }),
    [navigation],
  );
  const steps = { currentStep, reachableCount, onSelect: onNavigate };

  function renamePart(newName: string): void {
    setIsRenaming(false);
    openPart.editContent(() => ({ name: newName }));
    openPart.commitContent();
  }

  return (
    <>
      <HeaderBar>
        <IconButton
          icon="arrow-left"
          label={t("common.back")}
          onPress={isPhone ? () => navigation.goBack() : onClose}
        />
        {isPhone ? (
          <StepMenu
            {...steps}
            partName={name}
            onRename={() => setIsRenaming(true)}
            onClose={onClose}
          />
        ) : (
          <PartTitle onRename={() => setIsRenaming(true)} />
        )}
        {isWide && !isPhone && (
          <>
            <Stepper {...steps} />
            <View style={styles.stepperMargin} />
          </>
        )}
        <NextButton
          currentStep={currentStep}
          reachableCount={reachableCount}
          onNavigate={onNavigate}
        />
      </HeaderBar>
      {!isWide && !isPhone && (
        <View style={styles.stepperBar}>
          <Stepper {...steps} />
        </View>
      )}
      {isRenaming && (
        <NameDialog
          title={t("part.renameTitle")}
          initialName={name}
          onSave={renamePart}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
