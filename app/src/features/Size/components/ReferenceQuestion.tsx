import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../../common/components/Card";
import { Text } from "../../../common/components/Text";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { fillMissingReferences } from "../../../context/part/partContent";
import { useSizeStyles } from "../styles/useSizeStyles";
import { ReferenceOption } from "./ReferenceOption";

const ANSWERS = [
  ["outside", "apex"],
  ["tangent", "tangent"],
] as const;

/** Covers the drawing until the user says how the bends past 90° are measured. */
export function ReferenceQuestion({ bendIndex }: { bendIndex: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useSizeStyles();
  const { isPhone } = useLayout();
  const { editContent } = useOpenPart();
  const question = t("size.reference.question", { number: bendIndex + 1 });

  return (
    <Card style={styles.question}>
      <Text
        role="alert"
        variant={isPhone ? "labelLarge" : "headlineSmall"}
        style={styles.centeredText}
      >
        {question}
      </Text>
      <View role="radiogroup" aria-label={question} style={styles.pictures}>
        {ANSWERS.map(([reference, name]) => (
          <ReferenceOption
            key={name}
            isAcute
            reference={reference}
            label={t(`size.reference.${name}`)}
            description={isPhone ? undefined : t(`size.reference.${name}Help`)}
            onPress={() =>
              editContent(({ flanges }) => ({ flanges: fillMissingReferences(flanges, reference) }))
            }
          />
        ))}
      </View>
    </Card>
  );
}
