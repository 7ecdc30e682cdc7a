import type { AnyRecord, Problem } from "./records";

export type ErrorCode =
  | Problem["code"]
  /** The request failed on the network or timed out. */
  | "unreachable"
  /** Something other than a Bendline server answered, such as a captive portal. */
  | "invalid_response"
  | "invalid_server_url"
  /** The device's database failed, for example because its storage is full. */
  | "storage_failed"
  | "unexpected";

type ErrorDetails = {
  /** The path of the field at fault, such as `flanges.2.lengthMm`. */
  field?: string;
  currentRecord?: AnyRecord;
  retryAfterMs?: number;
  cause?: unknown;
};

/** The error that every service rejects with. Screens map its `code` to text. */
export class ServiceError extends Error {
  readonly code: ErrorCode;
  readonly field?: string;
  readonly currentRecord?: AnyRecord;
  readonly retryAfterMs?: number;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.name = "ServiceError";
    this.code = code;
    this.field = details.field;
    this.currentRecord = details.currentRecord;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ServiceError ? error.code : "unexpected";
}
