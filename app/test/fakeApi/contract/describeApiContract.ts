import { describeMemberContract, describeSessionContract } from "./accountContract";
import type { Backend } from "./backend";
import { describeChangeContract } from "./changeContract";
import { describeRecordContract } from "./recordContract";

/** What the app relies on, through its own request functions. Both servers must pass it. */
export function describeApiContract(backend: Backend) {
  describeSessionContract(backend);
  describeMemberContract(backend);
  describeRecordContract(backend);
  describeChangeContract(backend);
}
