import type { Problem } from "../../src/services/api/records";
import type { FakeResponse } from "./state";

const STATUSES: Record<Problem["code"], number> = {
  malformed_request: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  account_not_approved: 403,
  role_required: 403,
  not_found: 404,
  reference_not_found: 404,
  method_not_allowed: 405,
  version_conflict: 409,
  username_taken: 409,
  already_member: 409,
  request_already_decided: 409,
  last_administrator: 409,
  cursor_expired: 410,
  body_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  unknown_shop_code: 422,
  incorrect_password: 422,
  invalid_reset_code: 422,
  idempotency_key_reused: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

type ProblemDetails = Pick<Partial<Problem>, "detail" | "field" | "currentRecord">;

export function createProblem(code: Problem["code"], details: ProblemDetails = {}): FakeResponse {
  const status = STATUSES[code];
  return { status, body: { title: code, status, code, detail: code, ...details } };
}

/** Ends a route handler with a problem response. */
export class ProblemError extends Error {
  readonly response: FakeResponse;

  constructor(code: Problem["code"], details?: ProblemDetails) {
    super(code);
    this.response = createProblem(code, details);
  }
}
