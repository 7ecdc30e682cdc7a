import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { z } from "zod";

import type { Problem } from "./records";
import { ServiceError } from "./ServiceError";

const REQUEST_TIMEOUT_MS = 15_000;

const problemShape = z.object({ title: z.string(), code: z.string(), detail: z.string() });

export type ApiRequest = Pick<AxiosRequestConfig, "method" | "url" | "params" | "data"> & {
  headers?: Record<string, string>;
  /** Enough of a success body to tell it from a captive portal's. Absent when 204 is expected. */
  responseShape?: z.ZodType;
};

/** Resolves only with a well-formed answer, and rejects with a `ServiceError`. */
export type SendRequest = <Body>(request: ApiRequest) => Promise<Body>;

export function createHttpClient(serverUrl: string, adapter: AxiosAdapter): SendRequest {
  const client = axios.create({
    baseURL: serverUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  return async <Body>({ responseShape, ...config }: ApiRequest): Promise<Body> => {
    const operation = `${config.method} ${config.url}`;
    const response = await client.request<Body>(config).catch((error: Error) => {
      // The axios error is not attached, because it holds the request's password or token.
      throw new ServiceError("unreachable", `${operation} failed: ${error.message}`);
    });
    const isSuccess = responseShape
      ? response.status < 300 && responseShape.safeParse(response.data).success
      : response.status === 204;
    if (!isSuccess) throw convertToError(operation, response);
    return response.data;
  };
}

function convertToError(operation: string, response: AxiosResponse<unknown>): ServiceError {
  const { status, data, headers } = response;
  const message = `${operation} returned ${status}`;
  const retryAfterMs = Number(headers["retry-after"]) * 1000 || undefined;
  if (status >= 400 && problemShape.safeParse(data).success) {
    const { code, detail, field, currentRecord } = data as Problem;
    return new ServiceError(code, `${message}: ${detail}`, { field, currentRecord, retryAfterMs });
  }
  // A reverse proxy sends these statuses with a body of its own.
  if (status === 413) return new ServiceError("body_too_large", message);
  if (status === 429) return new ServiceError("rate_limited", message, { retryAfterMs });
  if (status >= 500 && status <= 504) return new ServiceError("service_unavailable", message);
  return new ServiceError("invalid_response", `${message} with an unexpected body`);
}
