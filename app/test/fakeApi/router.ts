import { ProblemError } from "./problems";
import type { FakeAccount, FakeRequest, FakeResponse, FakeSession, FakeState } from "./state";
import { validateBody } from "./validation";

export type RouteContext = FakeRequest & {
  state: FakeState;
  session: FakeSession;
  account: FakeAccount;
  /** The value of the path's `{id}`. */
  id: string;
};

export type Route = {
  /** A method and a path, such as `PUT /parts/{id}`. */
  operation: string;
  access: "public" | "signedIn" | "member" | "setup" | "admin";
  bodySchema?: string;
  handle(context: RouteContext): FakeResponse;
};

const ROLES_BY_ACCESS = {
  member: ["operator", "setup", "admin"],
  setup: ["setup", "admin"],
  admin: ["admin"],
};

export function authorizeSession(state: FakeState, accessToken: string, access: Route["access"]) {
  if (access === "public") return undefined;
  const session = state.sessionsByAccessToken.get(accessToken);
  if (!session || session.isRevoked) throw new ProblemError("unauthenticated");
  if (access === "signedIn") return session;
  if (session.account.status !== "approved") throw new ProblemError("account_not_approved");
  if (!ROLES_BY_ACCESS[access].includes(session.account.role))
    throw new ProblemError("role_required");
  return session;
}

export function createRouter(state: FakeState, routes: Route[]) {
  const routesByOperation = new Map(routes.map((route) => [route.operation, route]));

  function routeRequest(request: FakeRequest) {
    const { method, path } = request;
    const id = path.split("/")[2];
    const route =
      routesByOperation.get(`${method} ${path}`) ??
      routesByOperation.get(`${method} ${path.replace(/^(\/[^/]+)\/[^/]+/, "$1/{id}")}`);
    if (!route) throw new ProblemError("not_found");
    const session = authorizeSession(state, request.accessToken, route.access);
    if (route.bodySchema) validateBody(route.bodySchema, request.body);
    return route.handle({ ...request, state, session, account: session?.account, id });
  }

  return (request: FakeRequest): FakeResponse => {
    try {
      return routeRequest(request);
    } catch (error) {
      if (error instanceof ProblemError) return error.response;
      throw error;
    }
  };
}
