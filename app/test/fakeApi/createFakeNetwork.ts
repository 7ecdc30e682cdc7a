import type { AxiosAdapter, InternalAxiosRequestConfig } from "axios";

import type { Problem } from "../../src/services/api/records";
import type { Clock } from "../../src/services/dependencies";
import type { FakeServer } from "./createFakeServer";
import { createFakeSocket } from "./fakeSocket";
import { createProblem } from "./problems";
import type { FakeRequest, FakeResponse } from "./state";

type Fault = {
  /** The start of the method and path to match, such as `PUT /parts`. Any request by default. */
  operation?: string;
  /** How many requests it applies to. 1 by default. */
  count?: number;
  /** The server handles the request at once, and its response takes this long. */
  delayMs?: number;
  /** The server handles the request at once, and its response waits for this callback. */
  beforeResponse?: () => Promise<unknown> | unknown;
  /** The connection fails before the server gets the request, or after it has handled it. */
  lose?: "request" | "response";
  /** Answers with this problem in place of the server. */
  problem?: Problem["code"];
  /** Answers with this response in place of the server, as a proxy or a captive portal does. */
  response?: FakeResponse;
};

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: config.method.toUpperCase(),
    path: config.url,
    query: config.params ?? {},
    accessToken: config.headers.get("Authorization")?.toString().replace("Bearer ", ""),
    idempotencyKey: config.headers.get("Idempotency-Key")?.toString(),
    body: config.data && JSON.parse(config.data),
  };
}

function matchesOperation({ method, path }: FakeRequest, operation = "") {
  return `${method} ${path}`.startsWith(operation);
}

function createTrigger() {
  const listeners = new Set<() => void>();
  return {
    emit: () => listeners.forEach((listener) => listener()),
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** One device's connection to `server`. */
export function createFakeNetwork(server: FakeServer, clock: Clock) {
  const networkChange = createTrigger();
  const foreground = createTrigger();
  const requests: FakeRequest[] = [];
  const sockets: ReturnType<typeof createFakeSocket>[] = [];
  let faults: Fault[] = [];
  let isOnline = true;

  function takeFault(request: FakeRequest): Fault {
    const fault = faults.find(({ operation }) => matchesOperation(request, operation));
    if (fault) fault.count -= 1;
    faults = faults.filter(({ count }) => count > 0);
    return fault ?? {};
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    requests.push(request);
    const fault = isOnline ? takeFault(request) : { lose: "request" };
    if (fault.lose === "request") throw new Error("Network Error");
    const injectedResponse = fault.problem ? createProblem(fault.problem) : fault.response;
    const { status, body, headers = {} } = injectedResponse ?? server.handleRequest(request);
    const data = typeof body === "string" ? body : JSON.stringify(body);
    await fault.beforeResponse?.();
    if (fault.delayMs) {
      await new Promise<void>((resolve) =>
        clock.startTimer(resolve, Math.min(fault.delayMs, config.timeout)),
      );
      if (fault.delayMs > config.timeout)
        throw new Error(`timeout of ${config.timeout}ms exceeded`);
    }
    if (fault.lose === "response") throw new Error("Network Error");
    return { status, statusText: "", data, headers, config };
  };

  function createWebSocket() {
    sockets.push(createFakeSocket(server.state, isOnline));
    return sockets.at(-1);
  }

  function setOnline(nextIsOnline: boolean) {
    isOnline = nextIsOnline;
    if (!isOnline) sockets.forEach((socket) => socket.close());
    networkChange.emit();
  }

  return {
    dependencies: {
      httpAdapter,
      createWebSocket,
      subscribeToNetworkChange: networkChange.subscribe,
      subscribeToForeground: foreground.subscribe,
    },
    setOnline,
    emitForeground: foreground.emit,
    injectFault: (fault: Fault) => void faults.push({ count: 1, ...fault }),
    clearFaults: () => void (faults = []),
    /** Returns the requests that the device has attempted and that match `operation`. */
    listRequests: (operation?: string) =>
      requests.filter((request) => matchesOperation(request, operation)),
    listOpenSockets: () => sockets.filter((socket) => socket.isOpen),
  };
}
