import type { SeatingFace, Tool } from "@bendline/bending";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "../../../common/fields/ChoiceField";
import { formatNumber } from "../../../common/units/formatQuantity";
import { useUnits } from "../../../common/units/UnitsProvider";
import { getFaceLetter } from "../drawings/toolShapes";

type Props = {
  kind: Tool["kind"];
  faces: SeatingFace[];
  heightMm: number | undefined;
  error?: string;
  isReadOnly?: boolean;
  onChange: (heightMm: number) => void;
};

export function SeatingFaceField({ kind, faces, heightMm, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { length } = useUnits();
  return (
    <ChoiceField
      label={t("setup.tools.seatingFace", { unit: length.symbol })}
      helperText={t(`setup.tools.heightHelp.${kind}`)}
      options={faces.map((face, index) => ({
        value: face.heightMm,
        label: `${getFaceLetter(index)} ${formatNumber(face.heightMm, length)}`,
      }))}
      value={heightMm}
      {...fieldProps}
    />
  );
}
