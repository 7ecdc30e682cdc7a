import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../common/components/Button";
import { Dialog } from "../../../common/components/Dialog";
import { describeSheet } from "../../../common/text/describeSheet";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { useSizeErrors } from "../hooks/useSizeErrors";
import { useSizeStyles } from "../styles/useSizeStyles";
import { SheetFields } from "./SheetFields";
import { FlatLength, SizeSummary } from "./SizeSummary";

/** The phone's sheet fields: a button that opens them in a dialog, beside the flat length. */
export function SheetBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useSizeStyles();
  const { fineLength } = useUnits();
  const { content, material } = useOpenPart();
  const [isEditing, setIsEditing] = useState(false);
  const hasSheetError = Object.keys(useSizeErrors(content)).some(
    (path) => !path.startsWith("flanges"),
  );

  return (
    <View style={styles.sheetBar}>
      <Button
        isCompact
        variant={hasSheetError ? "warning" : "tonal"}
        icon="pencil-outline"
        label={
          hasSheetError
            ? t("size.sheet.edit")
            : describeSheet(material, content.thicknessMm, fineLength, t)
        }
        onPress={() => setIsEditing(true)}
        style={styles.shrinking}
      />
      <FlatLength style={styles.flatLength} />
      {isEditing && (
        <Dialog
          title={t("size.sheet.title")}
          actions={[{ label: t("common.close"), onPress: () => setIsEditing(false) }]}
          onDismiss={() => setIsEditing(false)}
        >
          <SheetFields />
          <SizeSummary />
        </Dialog>
      )}
    </View>
  );
}
