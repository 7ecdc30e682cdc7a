import { sortByName } from "../common/text/names";
import type { ForceUnit } from "../common/units/quantities";
import { useLiveRecords } from "./useRecords";

/** For a force that belongs to no machine: the unit of the shop's first one. */
export function useForceUnit(): ForceUnit {
  const { data: machines = [] } = useLiveRecords("machines");
  return sortByName(machines).at(0)?.forceUnit ?? "tonne";
}
