import { isTangentReferenceAllowed, type LengthReference } from "@bendline/bending";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Dialog } from "../../../common/components/Dialog";
import { SwitchRow } from "../../../common/components/SwitchRow";
import { Text } from "../../../common/components/Text";
import { getEndReferences } from "../../../common/text/describeReferences";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { useSizeStyles } from "../styles/useSizeStyles";
import { ReferenceOption } from "./ReferenceOption";

type Props = { flangeIndex: number; onDismiss: () => void };

/** `outside` stays absent up to 90°, so that Size still asks when the bend later passes 90°. */
function toStoredReference(
  reference: LengthReference | null,
  bendAngleDeg?: number | null,
): LengthReference | undefined {
  if (reference === null || bendAngleDeg === undefined) return undefined;
  return reference === "inside" || isTangentReferenceAllowed(bendAngleDeg ?? 0)
    ? reference
    : undefined;
}

export function ReferenceDialog({ flangeIndex, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useSizeStyles();
  const { content, editContent } = useOpenPart();
  const [[start, end], setReferences] = useState(getEndReferences(content.flanges, flangeIndex));
  const [isAllChecked, setIsAllChecked] = useState(false);
  const hasOneReference = start === null || end === null || start === end;

  function saveReferences(): void {
    editContent(({ flanges }) => ({
      flanges: flanges.map((flange, index) => {
        if (index !== flangeIndex && !(isAllChecked && hasOneReference)) return flange;
        return {
          ...flange,
          startReference: toStoredReference(start ?? end, flanges[index - 1]?.bendAngleDeg),
          endReference: toStoredReference(end ?? start, flange.bendAngleDeg),
        };
      }),
    }));
    onDismiss();
  }

  function renderEnd(
    bendIndex: number,
    value: LengthReference,
    onChange: (reference: LengthReference) => void,
  ): ReactNode {
    const label = t("size.reference.end", { number: bendIndex + 1 });
    const isAcute = isTangentReferenceAllowed(content.flanges[bendIndex].bendAngleDeg ?? 0);
    const references: LengthReference[] = isAcute
      ? ["outside", "inside", "tangent"]
      : ["outside", "inside"];
    return (
      <View role="radiogroup" aria-label={label} style={styles.rows}>
        <Text variant="labelMedium" color="secondaryText">
          {label}
        </Text>
        <View style={styles.pictures}>
          {references.map((reference) => (
            <ReferenceOption
              key={reference}
              reference={reference}
              isAcute={isAcute}
              label={t(`size.reference.options.${reference}`)}
              isSelected={reference === value}
              onPress={() => onChange(reference)}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <Dialog
      title={t("size.reference.title", { number: flangeIndex + 1 })}
      onDismiss={onDismiss}
      actions={[
        { label: t("common.cancel"), variant: "neutralText", onPress: onDismiss },
        { label: t("common.save"), onPress: saveReferences },
      ]}
    >
      {start && renderEnd(flangeIndex - 1, start, (reference) => setReferences([reference, end]))}
      {end && renderEnd(flangeIndex, end, (reference) => setReferences([start, reference]))}
      <SwitchRow
        label={t("size.reference.applyToAll")}
        value={isAllChecked && hasOneReference}
        isDisabled={!hasOneReference}
        onChange={setIsAllChecked}
      />
    </Dialog>
  );
}
