import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../common/components/Button";
import { Text } from "../../../common/components/Text";
import { FormScrollView } from "../../../common/fields/FormScrollView";
import type { NumberFieldHandle } from "../../../common/fields/NumberField";
import { useLayout } from "../../../common/layout/LayoutProvider";
import {
  describeReferences,
  getEndReferences,
  isOutsideLength,
} from "../../../common/text/describeReferences";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import type { FlangeContent } from "../../../context/part/partContent";
import { usePreferences } from "../../../context/usePreferences";
import { useSizeErrors } from "../hooks/useSizeErrors";
import { useSizeStyles } from "../styles/useSizeStyles";
import { FlangeRow } from "./FlangeRow";
import { ReferenceRow } from "./ReferenceRow";

type Props = {
  selectedIndex: number;
  onSelect: (flangeIndex: number) => void;
  onLengthField: (flangeIndex: number, field: NumberFieldHandle | null) => void;
};

export function FlangeTable({ selectedIndex, onSelect, onLengthField }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useSizeStyles();
  const { isPhone } = useLayout();
  const { length } = useUnits();
  const { content, editContent } = useOpenPart();
  const [{ angleConvention }, updatePreferences] = usePreferences();
  const errors = useSizeErrors(content);
  const [firstEmptyIndex] = useState(
    content.flanges.findIndex(({ lengthMm }) => lengthMm === null),
  );
  const references = content.flanges.map((_, index) => getEndReferences(content.flanges, index));

  const changeFlange = useCallback(
    (flangeIndex: number, changes: Partial<FlangeContent>): void => {
      editContent(({ flanges }) => ({
        flanges: flanges.map((flange, index) =>
          index === flangeIndex ? { ...flange, ...changes } : flange,
        ),
      }));
    },
    [editContent],
  );

  return (
    <View style={styles.table}>
      <View style={styles.tableHeader}>
        <Text variant="labelMedium" color="secondaryText">
          {t(`size.table.${references.every(isOutsideLength) ? "outsideLength" : "length"}`, {
            unit: length.symbol,
          })}
        </Text>
        <Button
          isCompact
          isIconTrailing
          variant="text"
          icon="swap-horizontal"
          label={t(`size.table.angles.${angleConvention}`)}
          accessibilityLabel={t(`size.table.switchAngle.${angleConvention}`)}
          onPress={() =>
            updatePreferences({ angleConvention: angleConvention === "bend" ? "inside" : "bend" })
          }
          style={styles.angleHeader}
        />
      </View>
      <FormScrollView style={styles.fill} contentContainerStyle={styles.rows}>
        {content.flanges.map((flange, index) => (
          <FlangeRow
            key={index}
            index={index}
            flange={flange}
            angleConvention={angleConvention}
            isSelected={index === selectedIndex}
            autoFocus={index === firstEmptyIndex}
            referenceText={
              isOutsideLength(references[index])
                ? undefined
                : describeReferences(references[index], t)
            }
            lengthError={errors[`flanges.${index}.lengthMm`]}
            angleError={errors[`flanges.${index}.bendAngleDeg`]}
            onLengthField={onLengthField}
            onSelect={onSelect}
            onChange={changeFlange}
          />
        ))}
        {isPhone && <ReferenceRow flangeIndex={selectedIndex} />}
      </FormScrollView>
      {!isPhone && <ReferenceRow flangeIndex={selectedIndex} />}
    </View>
  );
}
