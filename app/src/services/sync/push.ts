import type { SendRequest } from "../api/httpClient";
import { writeRecord } from "../api/recordRequests";
import type { AnyRecord } from "../api/records";
import { ServiceError, type ErrorCode } from "../api/ServiceError";
import {
  findNextWaitingMutation,
  listRecordMutations,
  updateMutation,
  type Mutation,
} from "../database/mutations";
import type { RunTransaction } from "../database/scopedDatabase";
import type { Transaction } from "../database/types";
import { acknowledgeMutation, holdMutation } from "./outcomes";
import { findPrerequisite } from "./queueOrder";

const MAX_SERVER_ERROR_COUNT = 3;

/** Failures that say nothing about the mutation. They stop the push and leave the queue as it is. */
const TRANSIENT_CODES: ErrorCode[] = [
  "unreachable",
  "invalid_response",
  "service_unavailable",
  "rate_limited",
  "unauthenticated",
  "account_not_approved",
];

type FrozenMutation = Mutation & { idempotencyKey: string };
/** Every waiting mutation up to `skippedPosition` depends on one that is held. */
type Selection = { mutation: FrozenMutation; skippedPosition: number };

/** Sends every mutation that is not held, one at a time. Rejects on a transient failure. */
export async function pushMutations(
  write: RunTransaction,
  send: SendRequest,
  generateId: () => string,
): Promise<void> {
  let selection = await write((transaction) => freezeNextMutation(transaction, 0, generateId));
  while (selection) {
    const { mutation, skippedPosition } = selection;
    await sendMutation(write, send, mutation);
    selection = await write((transaction) =>
      freezeNextMutation(transaction, skippedPosition, generateId),
    );
  }
}

async function freezeNextMutation(
  transaction: Transaction,
  afterPosition: number,
  generateId: () => string,
): Promise<Selection | undefined> {
  let skippedPosition = afterPosition;
  for (;;) {
    const candidate = await findNextWaitingMutation(transaction, skippedPosition);
    if (!candidate) return undefined;
    const mutation = await findPrerequisite(candidate, (key) =>
      listRecordMutations(transaction, key),
    );
    if (mutation.status === "waiting") {
      const idempotencyKey = mutation.idempotencyKey ?? generateId();
      await updateMutation(transaction, mutation, { idempotencyKey });
      return { mutation: { ...mutation, idempotencyKey }, skippedPosition };
    }
    skippedPosition = candidate.position;
  }
}

async function sendMutation(
  write: RunTransaction,
  send: SendRequest,
  mutation: FrozenMutation,
): Promise<void> {
  let answer: AnyRecord;
  try {
    answer = await writeRecord(send, mutation.collection, mutation.record, mutation.idempotencyKey);
  } catch (error) {
    if (!(error instanceof ServiceError) || TRANSIENT_CODES.includes(error.code)) throw error;
    const serverErrorCount = mutation.serverErrorCount + 1;
    if (error.code === "internal_error" && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
      await write((transaction) => updateMutation(transaction, mutation, { serverErrorCount }));
      throw error;
    }
    return write((transaction) => holdMutation(transaction, mutation, error));
  }
  return write((transaction) => acknowledgeMutation(transaction, mutation, answer));
}
