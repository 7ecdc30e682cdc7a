import { createSyncedTablet } from "./createSyncedTablet";

const CREDENTIALS = { username: "applicant", password: "a long password" };
const REQUEST = { name: "Test applicant", shopName: "Test shop" };

describe("signing in", () => {
  test.each(["unregistered", "pending", "rejected", "removed"])(
    "opens no shop for a %s account",
    async (status) => {
      const { session } = await createSyncedTablet({ status });
      expect(session).toMatchObject({ status, shop: undefined });
    },
  );

  test("rejects a wrong password with invalid_credentials", async () => {
    const tablet = await createSyncedTablet({ status: "signedOut" });
    await expect(
      tablet.signIn({ ...tablet.account, password: "wrong password" }),
    ).rejects.toMatchObject({ code: "invalid_credentials" });
  });

  test("rejects with unreachable when offline", async () => {
    const tablet = await createSyncedTablet({ status: "signedOut" });
    tablet.network.setOnline(false);
    await expect(tablet.signIn(tablet.account)).rejects.toMatchObject({ code: "unreachable" });
  });

  test("a reset code sets the password and signs in", async () => {
    const tablet = await createSyncedTablet();
    const { id, username } = tablet.server.createAccount();
    const { resetCode } = await tablet.services.members.createResetCode(id);
    await tablet.services.session.signOut();
    await tablet.services.session.resetPassword({
      username,
      resetCode,
      newPassword: "a new password",
    });
    expect(tablet.session).toMatchObject({ status: "approved", me: { id } });
  });
});

describe("requesting access", () => {
  let tablet;

  beforeEach(async () => {
    tablet = await createSyncedTablet({ status: "signedOut" });
  });

  test("opens the shop on a refresh after approval", async () => {
    await tablet.services.session.requestAccess(REQUEST, CREDENTIALS);
    expect(tablet.session.status).toBe("pending");
    tablet.server.approveAccount(tablet.server.state.accounts.at(-1));
    await tablet.services.session.refreshAccount();
    await tablet.clock.advanceTime(0);
    expect(await tablet.listPartNames()).toEqual(["U channel"]);
  });

  test("can be repeated with the same credentials after an unknown shop code", async () => {
    const firstAttempt = tablet.services.session.requestAccess(
      { ...REQUEST, shopCode: "XXXXXX" },
      CREDENTIALS,
    );
    await expect(firstAttempt).rejects.toMatchObject({
      code: "unknown_shop_code",
      field: "shopCode",
    });
    expect(tablet.session.status).toBe("signedOut");
    await tablet.services.session.requestAccess(REQUEST, CREDENTIALS);
    expect(tablet.session.status).toBe("pending");
  });

  test("rejects another account's username with username_taken", async () => {
    const credentials = { ...CREDENTIALS, username: tablet.account.username };
    await expect(tablet.services.session.requestAccess(REQUEST, credentials)).rejects.toMatchObject(
      { code: "username_taken" },
    );
  });

  test("opens the shop when the earlier request was approved in the meantime", async () => {
    await tablet.services.session.requestAccess(REQUEST, CREDENTIALS);
    tablet.server.approveAccount(tablet.server.state.accounts.at(-1));
    await tablet.services.session.requestAccess(REQUEST);
    expect(tablet.session.status).toBe("approved");
  });
});

describe("an expired access token", () => {
  let tablet;

  beforeEach(async () => {
    tablet = await createSyncedTablet();
    tablet.server.expireAccessTokens();
  });

  test("is refreshed once for concurrent requests", async () => {
    const { members, session } = tablet.services;
    await Promise.all([members.listMembers(), members.listRequests(), session.refreshAccount()]);
    expect(tablet.network.listRequests("POST /auth/refresh")).toHaveLength(1);
  });

  test("is replaced in storage", async () => {
    await tablet.syncNow();
    await tablet.restart();
    await tablet.syncNow();
    expect(tablet.network.listRequests("POST /auth/refresh")).toHaveLength(1);
  });

  test.each([
    ["is lost", { lose: "response" }],
    ["is a 500", { problem: "internal_error" }],
    ["is a proxy's 401", { response: { status: 401, body: "Unauthorized" } }],
  ])("does not end the session when the refresh response %s", async (_, fault) => {
    tablet.network.injectFault({ operation: "POST /auth/refresh", ...fault });
    await tablet.savePart({ name: "Mine" });
    await tablet.clock.advanceTime(5000);
    expect(tablet.server.findRecord("parts", "part-1").name).toBe("Mine");
  });
});

describe("the server address", () => {
  test("is stored in normalized form", async () => {
    const tablet = await createSyncedTablet({ status: "signedOut" });
    await tablet.services.session.setServerUrl(" Brake.test/ ");
    await tablet.restart();
    expect(tablet.session.serverUrl).toBe("https://brake.test");
  });

  test("is refused when another service answers there", async () => {
    const tablet = await createSyncedTablet({ status: "signedOut" });
    tablet.network.injectFault({ response: { status: 200, body: { status: "ok" } } });
    await expect(tablet.services.session.setServerUrl("other.test")).rejects.toMatchObject({
      code: "invalid_response",
    });
    expect(tablet.session.serverUrl).toBe("https://bendline.test");
  });

  test("of a session does not follow a new default address", async () => {
    const tablet = await createSyncedTablet();
    tablet.dependencies.defaultServerUrl = "https://other.test";
    await tablet.restart();
    expect(tablet.session.serverUrl).toBe("https://bendline.test");
  });
});
