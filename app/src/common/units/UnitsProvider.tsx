import { createContext, useMemo, type PropsWithChildren, type ReactNode } from "react";

import { useRequiredContext } from "../hooks/useRequiredContext";
import type { DecimalSign } from "./parseMagnitude";
import { FINE_LENGTH, LENGTH, type LengthUnit, type Quantity } from "./quantities";

export type Units = {
  lengthUnit: LengthUnit;
  decimalSign: DecimalSign;
  length: Quantity;
  fineLength: Quantity;
};

type Props = PropsWithChildren<Pick<Units, "lengthUnit" | "decimalSign">>;

const UnitsContext = createContext<Units | null>(null);

export function UnitsProvider({ lengthUnit, decimalSign, children }: Props): ReactNode {
  const units = useMemo(
    () => ({
      lengthUnit,
      decimalSign,
      length: LENGTH[lengthUnit],
      fineLength: FINE_LENGTH[lengthUnit],
    }),
    [lengthUnit, decimalSign],
  );
  return <UnitsContext value={units}>{children}</UnitsContext>;
}

export function useUnits(): Units {
  return useRequiredContext(UnitsContext, "UnitsProvider");
}
