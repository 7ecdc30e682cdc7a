import type { ProfileIssue } from "@bendline/bending";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "../../../common/components/Notice";
import { DrawingCanvas } from "../../../common/drawings/DrawingCanvas";
import { listBendLabels } from "../../../common/drawings/profile/dimensionedProfile";
import { ProfileDrawing } from "../../../common/drawings/profile/ProfileDrawing";
import { estimateBendAngles, isTypedLength } from "../../../common/drawings/profile/roughProfile";
import { useDelayedFlag } from "../../../common/hooks/useDelayedFlag";
import { TYPING_DELAY_MS } from "../../../common/theme/metrics";
import { formatExactNumber, formatQuantity } from "../../../common/units/formatQuantity";
import type { Quantity } from "../../../common/units/quantities";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { findBendWithoutReference } from "../../../context/part/partContent";
import { usePreferences } from "../../../context/usePreferences";
import { createPreviewDrawing } from "../previewDrawing";
import { useSizeStyles } from "../styles/useSizeStyles";
import { ReferenceQuestion } from "./ReferenceQuestion";

type Props = { selectedIndex: number; onSelect: (flangeIndex: number) => void };

function describeProfileIssue(issue: ProfileIssue, length: Quantity, t: TFunction): string {
  switch (issue.code) {
    case "selfCrossing":
      return t("size.issues.selfCrossing", {
        first: issue.flangeIndex + 1,
        second: issue.otherFlangeIndex + 1,
      });
    case "flatLengthNotPositive":
      return t("size.issues.flatLengthNotPositive");
    case "flangeShorterThanSetbacks":
      return t("size.issues.flangeShorterThanSetbacks", {
        number: issue.flangeIndex + 1,
        minLength: formatQuantity(issue.minLengthMm, length),
      });
  }
}

export function SizeDrawing({ selectedIndex, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useSizeStyles();
  const { length } = useUnits();
  const [{ angleConvention }] = usePreferences();
  const openPart = useOpenPart();
  const { content, sizedPart } = openPart;
  const issue = sizedPart?.analysis.issues.at(0);
  const questionedBendIndex = findBendWithoutReference(content.flanges);
  const isIssueShown = useDelayedFlag(issue !== undefined, TYPING_DELAY_MS);
  const isQuestionShown = useDelayedFlag(questionedBendIndex !== undefined, TYPING_DELAY_MS);
  const crossingIndices =
    issue?.code === "selfCrossing" ? [issue.flangeIndex, issue.otherFlangeIndex] : [];

  const profile = {
    drawing: createPreviewDrawing(openPart),
    bendLabels: listBendLabels(estimateBendAngles(content), angleConvention, t),
    dimensions: content.flanges.map(({ lengthMm }, index) => ({
      text: isTypedLength(lengthMm) ? formatExactNumber(lengthMm, length) : t("size.unknownLength"),
      isHighlighted: index === selectedIndex,
      hasError: crossingIndices.includes(index),
    })),
  };

  return (
    <View style={styles.canvas}>
      <DrawingCanvas label={t("size.drawing")} style={styles.canvas}>
        {(size) => (
          <ProfileDrawing
            profile={profile}
            size={size}
            getActionLabel={(index) => t("size.editLength", { number: index + 1 })}
            onPressDimension={onSelect}
          />
        )}
      </DrawingCanvas>
      {isIssueShown && issue && (
        <Notice
          tone={issue.severity}
          message={describeProfileIssue(issue, length, t)}
          style={styles.canvasOverlay}
        />
      )}
      {isQuestionShown && questionedBendIndex !== undefined && (
        <ReferenceQuestion bendIndex={questionedBendIndex} />
      )}
    </View>
  );
}
