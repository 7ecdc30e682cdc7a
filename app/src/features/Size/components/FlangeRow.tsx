import { toInsideAngle, type BendDirection } from "@bendline/bending";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Icon } from "../../../common/components/Icon";
import { IndexBadge } from "../../../common/components/IndexBadge";
import { Text } from "../../../common/components/Text";
import { isValidBendAngle } from "../../../common/drawings/profile/roughProfile";
import { FieldError } from "../../../common/fields/FieldFrame";
import { NumberField, type NumberFieldHandle } from "../../../common/fields/NumberField";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { convertAngle, type AngleConvention } from "../../../common/units/convertAngle";
import { formatExactQuantity } from "../../../common/units/formatQuantity";
import { ANGLE } from "../../../common/units/quantities";
import type { FlangeContent } from "../../../context/part/partContent";
import { FIELD_ORDER } from "../fieldOrder";
import { useSizeStyles } from "../styles/useSizeStyles";

type Props = {
  index: number;
  flange: FlangeContent;
  angleConvention: AngleConvention;
  isSelected: boolean;
  autoFocus: boolean;
  /** Present when the length is not an outside length. */
  referenceText?: string;
  lengthError?: string;
  angleError?: string;
  onLengthField: (index: number, field: NumberFieldHandle | null) => void;
  onSelect: (index: number) => void;
  onChange: (index: number, changes: Partial<FlangeContent>) => void;
};

export const FlangeRow = memo(function FlangeRow({
  index,
  flange,
  angleConvention,
  isSelected,
  autoFocus,
  referenceText,
  lengthError,
  angleError,
  onLengthField,
  onSelect,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useSizeStyles();
  const { isPhone } = useLayout();
  const [lengthMessage, setLengthMessage] = useState<string>();
  const [angleMessage, setAngleMessage] = useState<string>();
  // Removing a minus sign while typing brings this direction back.
  const [directionBeforeSign, setDirectionBeforeSign] = useState<BendDirection>();
  const [wasSelected, setWasSelected] = useState(false);
  if (isSelected && !wasSelected) setWasSelected(true);

  const { lengthMm, bendAngleDeg, direction } = flange;
  const number = index + 1;
  const directionText = t(`size.table.directions.${direction}`);
  // An empty length is an error only once the user has skipped it.
  const isLengthErrorShown = lengthMm !== null || (wasSelected && !isSelected);
  const message = lengthMessage ?? angleMessage;

  function changeAngle(angleDeg: number | null, isNegative: boolean): void {
    const unsignedDirection = directionBeforeSign ?? direction;
    setDirectionBeforeSign(isNegative ? unsignedDirection : undefined);
    onChange(index, {
      bendAngleDeg: angleDeg === null ? null : convertAngle(angleDeg, angleConvention),
      direction: isNegative ? "down" : unsignedDirection,
    });
  }

  function activateAngle(): void {
    setDirectionBeforeSign(undefined);
    onSelect(index);
  }

  function describeOtherAngle(): string | undefined {
    if (isPhone || !isValidBendAngle(bendAngleDeg)) return undefined;
    const otherAngleDeg = toInsideAngle(convertAngle(bendAngleDeg, angleConvention));
    return t(`size.table.otherAngle.${angleConvention}`, {
      angle: formatExactQuantity(otherAngleDeg, ANGLE),
    });
  }

  return (
    <View>
      <View style={styles.row}>
        <IndexBadge index={index} isHighlighted={isSelected} />
        <NumberField
          ref={(field) => onLengthField(index, field)}
          isLabelHidden
          isRightAligned
          size="compact"
          suffix=""
          autoFocus={autoFocus}
          order={FIELD_ORDER.length}
          label={t("size.table.lengthLabel", { number })}
          value={lengthMm}
          error={isLengthErrorShown ? lengthError : undefined}
          onErrorChange={setLengthMessage}
          onActivate={() => onSelect(index)}
          onChange={(value) => onChange(index, { lengthMm: value })}
          style={styles.lengthCell}
        />
        <View style={styles.angleCell}>
          {bendAngleDeg !== undefined && (
            <NumberField
              isLabelHidden
              size="compact"
              signMode="magnitude"
              quantity={ANGLE}
              order={FIELD_ORDER.angle}
              suffix={describeOtherAngle()}
              label={t(`size.table.angleLabel.${angleConvention}`, { number })}
              value={bendAngleDeg === null ? null : convertAngle(bendAngleDeg, angleConvention)}
              error={angleError}
              onErrorChange={setAngleMessage}
              onActivate={activateAngle}
              onChange={changeAngle}
            />
          )}
        </View>
        <View style={styles.directionCell}>
          {bendAngleDeg !== undefined && (
            <TouchableRipple
              borderless
              role="button"
              aria-label={t("size.table.directionLabel", { number, direction: directionText })}
              onPress={() => onChange(index, { direction: direction === "up" ? "down" : "up" })}
              style={styles.directionButton}
            >
              <>
                <Icon name={`arrow-${direction}`} size={20} color="onPrimaryContainer" />
                <Text variant="titleSmall" color="onPrimaryContainer">
                  {directionText}
                </Text>
              </>
            </TouchableRipple>
          )}
        </View>
      </View>
      {referenceText !== undefined && (
        <Text variant="labelSmall" color="primary" style={styles.rowNote}>
          {referenceText}
        </Text>
      )}
      {message !== undefined && <FieldError message={message} />}
    </View>
  );
});
