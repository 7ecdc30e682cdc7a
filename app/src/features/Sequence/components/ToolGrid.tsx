import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Card } from "../../../common/components/Card";
import { Icon, type IconName } from "../../../common/components/Icon";
import { Text } from "../../../common/components/Text";
import { ToolDrawing } from "../../../common/drawings/ToolDrawing";
import { joinDetails } from "../../../common/text/joinDetails";
import type { Palette } from "../../../common/theme/palette";
import type { Tool } from "../../../services/api/records";
import { useSequenceStyles } from "../styles/useSequenceStyles";

export type ToolChoice = {
  tool: Tool;
  isSelected: boolean;
  isReversed?: boolean;
  status?: { label: string; icon: IconName; color: keyof Palette };
  onPress: () => void;
};

export function ToolGrid({
  choices,
  role,
}: {
  choices: ToolChoice[];
  role: "radio" | "checkbox";
}): ReactNode {
  const { t } = useTranslation();
  const styles = useSequenceStyles();

  function renderChoice({ tool, isSelected, isReversed, status, onPress }: ToolChoice): ReactNode {
    const name = isReversed ? t("steps.reversedPunch", { name: tool.name }) : tool.name;
    return (
      <View key={tool.id} style={styles.toolCell}>
        <Card hasPadding={false} isSelected={isSelected} style={styles.toolCard}>
          <TouchableRipple
            role={role}
            aria-checked={isSelected}
            aria-label={role === "radio" ? joinDetails(name, status?.label) : name}
            onPress={onPress}
            style={styles.toolContent}
          >
            <>
              <ToolDrawing tool={tool} isReversed={isReversed} style={styles.toolDrawing} />
              <Text variant="labelMedium" numberOfLines={2}>
                {name}
              </Text>
              <View style={styles.toolStatus}>
                {status && <Icon name={status.icon} size={16} color={status.color} />}
                {status && (
                  <Text variant="labelSmall" color={status.color}>
                    {status.label}
                  </Text>
                )}
              </View>
            </>
          </TouchableRipple>
        </Card>
      </View>
    );
  }

  return <View style={styles.toolGrid}>{choices.map(renderChoice)}</View>;
}
