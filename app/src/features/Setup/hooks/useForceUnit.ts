import type { ForceUnit } from "../../../common/units/quantities";
import { useLiveRecords } from "../../../context/useRecords";
import { compareNames } from "../recordOrder";

/** Tools and materials belong to no machine, so they use the force unit of the first one. */
export function useForceUnit(): ForceUnit {
  const { data: machines = [] } = useLiveRecords("machines");
  return [...machines].sort(compareNames).at(0)?.forceUnit ?? "tonne";
}
