import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../common/components/Button";
import { Text } from "../../../common/components/Text";
import { describeReferences, getEndReferences } from "../../../common/text/describeReferences";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { useSizeStyles } from "../styles/useSizeStyles";
import { ReferenceDialog } from "./ReferenceDialog";

export function ReferenceRow({ flangeIndex }: { flangeIndex: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useSizeStyles();
  const { flanges } = useOpenPart().content;
  const [isEditing, setIsEditing] = useState(false);
  const number = flangeIndex + 1;
  const references = describeReferences(getEndReferences(flanges, flangeIndex), t);

  return (
    <View style={styles.referenceRow}>
      <Text variant="bodySmall" color="secondaryText" style={styles.shrinking}>
        {t("size.reference.caption", { number })}
      </Text>
      <Button
        isCompact
        variant="tonal"
        icon="ruler-square"
        label={references}
        accessibilityLabel={t("size.reference.label", { number, references })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ReferenceDialog flangeIndex={flangeIndex} onDismiss={() => setIsEditing(false)} />
      )}
    </View>
  );
}
