import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useUnits } from "../units/UnitsProvider";
import type { TextContext } from "./describeIssue";

export function useTextContext(): TextContext {
  const { t } = useTranslation();
  const { lengthUnit } = useUnits();
  return useMemo(() => ({ t, lengthUnit }), [t, lengthUnit]);
}
