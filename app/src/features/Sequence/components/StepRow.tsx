import { memo, type PropsWithChildren, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import Sortable from "react-native-sortables";

import { Badge } from "../../../common/components/Badge";
import { Button } from "../../../common/components/Button";
import { Card } from "../../../common/components/Card";
import { Icon } from "../../../common/components/Icon";
import { Text } from "../../../common/components/Text";
import { StepThumbnail } from "../../../common/drawings/machine/StepThumbnail";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { describeStep } from "../../../common/steps/describeStep";
import { IssueList } from "../../../common/steps/IssueList";
import { hasStepError, type PlannedStep } from "../../../common/steps/plannedPart";
import { useTextContext } from "../../../common/steps/useTextContext";
import { describeAngle } from "../../../common/text/describeAngle";
import { joinDetails } from "../../../common/text/joinDetails";
import type { Machine, Tool } from "../../../services/api/records";
import { useStepRowStyles } from "../styles/useStepRowStyles";

const THUMBNAIL_SIZE = { width: 124, height: 104 };
const PHONE_THUMBNAIL_SIZE = { width: 80, height: 72 };
const AXES = ["depth", "backgauge"] as const;
const TOOL_KINDS = ["punch", "die"] as const;

type Props = PropsWithChildren<{
  step: PlannedStep;
  index: number;
  machine: Machine;
  isSelected: boolean;
  onSelect: (bendIndex: number) => void;
  onPickTool: (bendIndex: number, kind: Tool["kind"]) => void;
}>;

/** `children` are the fixes for the step's issues. */
export const StepRow = memo(function StepRow({
  step,
  index,
  machine,
  isSelected,
  onSelect,
  onPickTool,
  children,
}: Props): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const styles = useStepRowStyles();
  const { isPhone } = useLayout();
  const description = describeStep(step, machine, context);
  const { handling, retract, issues } = description;
  const number = index + 1;

  const toolButtons = (
    <View style={styles.tools}>
      {TOOL_KINDS.map((kind) => (
        <Button
          key={kind}
          isCompact
          isIconTrailing
          variant="neutral"
          icon="menu-down"
          label={description[kind]}
          accessibilityLabel={t(`sequence.toolButtons.${kind}`, {
            number,
            name: description[kind],
          })}
          onPress={() => onPickTool(step.bendIndex, kind)}
          style={styles[`${kind}Button`]}
        />
      ))}
    </View>
  );

  return (
    <Card hasPadding={false} isSelected={isSelected} hasError={hasStepError(step)}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onSelect(step.bendIndex)}
        style={styles.card}
      >
        <View style={styles.main}>
          <View style={styles.handleCell}>
            <Sortable.Handle>
              <View aria-label={t("sequence.dragStep", { number })} style={styles.handle}>
                <Icon name="drag" size={26} color="secondaryText" />
              </View>
            </Sortable.Handle>
          </View>
          <Pressable
            role="button"
            aria-label={t("sequence.selectStep", { number, bendNumber: step.bendIndex + 1 })}
            aria-selected={isSelected}
            onPress={() => onSelect(step.bendIndex)}
          >
            <StepThumbnail step={step} size={isPhone ? PHONE_THUMBNAIL_SIZE : THUMBNAIL_SIZE} />
          </Pressable>
          <View style={styles.details}>
            <View style={styles.title}>
              <Text variant="titleLarge" color={isSelected ? "primary" : "text"}>
                {t("steps.step", { number })}
              </Text>
              <Text variant={isPhone ? "bodySmall" : "bodyMedium"} color="secondaryText">
                {joinDetails(
                  t("steps.bend", { number: step.bendIndex + 1 }),
                  describeAngle(step.bendAngleDeg, machine.angleConvention, t),
                )}
              </Text>
              {!isPhone && handling && <Badge {...handling} />}
            </View>
            {!isPhone && toolButtons}
          </View>
          <View style={styles.values}>
            {AXES.map((axis) => (
              <View
                key={axis}
                accessible
                aria-label={t(`steps.${axis}Value`, { value: description[axis].text })}
                style={styles.value}
              >
                <Text variant="bodySmall" color="secondaryText">
                  {t(`steps.axes.${axis}`)}
                </Text>
                <Text isNumeric variant={isPhone ? "titleLarge" : "headlineSmall"}>
                  {description[axis].text}
                </Text>
              </View>
            ))}
          </View>
        </View>
        {isPhone && toolButtons}
        {((isPhone && (handling || step.punchReversed)) ||
          step.hasToolChange ||
          retract !== undefined) && (
          <View style={styles.badges}>
            {isPhone && handling && <Badge {...handling} />}
            {isPhone && step.punchReversed && (
              <Badge tone="neutral" icon="flip-horizontal" label={t("sequence.punchReversed")} />
            )}
            {step.hasToolChange && <Badge tone="info" icon="tools" label={t("steps.toolChange")} />}
            {retract !== undefined && (
              <Badge tone="warning" icon="arrow-expand-right" label={retract} />
            )}
          </View>
        )}
        {issues.length > 0 && (
          <View style={styles.issues}>
            <IssueList issues={issues} />
          </View>
        )}
        {children}
      </Pressable>
    </Card>
  );
});
