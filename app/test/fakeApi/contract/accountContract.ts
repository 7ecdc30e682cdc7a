import {
  changePassword,
  checkHealth,
  createAccessRequest,
  createSession,
  deleteSession,
  fetchMe,
  refreshTokens,
  registerAccount,
  resetPassword,
} from "../../../src/services/api/accountRequests";
import { fetchChanges } from "../../../src/services/api/recordRequests";
import {
  expectProblem,
  registerAdministrator,
  registerApplicant,
  registerMember,
  registerUser,
  type Backend,
} from "./backend";

export function describeSessionContract(backend: Backend) {
  describe("sessions", () => {
    let user;

    beforeEach(async () => {
      user = await registerUser(backend);
    });

    test("/health identifies the server", async () => {
      await expect(checkHealth(backend.send)).resolves.toBeUndefined();
    });

    test("a new account has the status none", async () => {
      expect(await fetchMe(user.send)).toEqual({
        id: user.id,
        username: user.credentials.username,
        status: "none",
      });
    });

    test("a username is taken in any letter case", async () => {
      const username = ` ${user.credentials.username.toUpperCase()} `;
      await expectProblem(
        registerAccount(backend.send, { ...user.credentials, username }),
        "username_taken",
        { field: "username" },
      );
    });

    test.each([
      ["wrong password", "invalid_credentials"],
      ["short", "validation_failed"],
    ])("signing in with %j fails with %s", async (password, code) => {
      await expectProblem(createSession(backend.send, { ...user.credentials, password }), code);
    });

    test("a refresh token can be repeated until its successor is used", async () => {
      await refreshTokens(backend.send, user.tokens.refreshToken);
      const second = await refreshTokens(backend.send, user.tokens.refreshToken);
      const third = await refreshTokens(backend.send, second.refreshToken);
      await expectProblem(refreshTokens(backend.send, user.tokens.refreshToken), "unauthenticated");
      await expectProblem(refreshTokens(backend.send, third.refreshToken), "unauthenticated");
    });

    test("signing out revokes the access token", async () => {
      await deleteSession(user.send);
      await expectProblem(fetchMe(user.send), "unauthenticated");
    });

    test("a password change needs the current password", async () => {
      const input = { currentPassword: "wrong password", newPassword: "a new password" };
      await expectProblem(changePassword(user.send, input), "incorrect_password", {
        field: "currentPassword",
      });
    });

    test("a password change revokes only the other sessions", async () => {
      const { refreshToken } = await createSession(backend.send, user.credentials);
      await changePassword(user.send, {
        currentPassword: user.credentials.password,
        newPassword: "a new password",
      });
      await expectProblem(refreshTokens(backend.send, refreshToken), "unauthenticated");
      expect((await fetchMe(user.send)).id).toBe(user.id);
    });
  });
}

export function describeMemberContract(backend: Backend) {
  describe("members", () => {
    let administrator;

    beforeEach(async () => {
      administrator = await registerAdministrator(backend);
    });

    test("a request that names the shop reaches its administrator", async () => {
      const { requestId } = await registerApplicant(backend, {
        shopName: administrator.shop.name.toUpperCase(),
      });
      expect(await administrator.members.listRequests()).toMatchObject([
        { id: requestId, status: "pending", approver: "shopAdministrator" },
      ]);
      expect((await fetchMe(administrator.send)).pendingRequestCount).toBe(1);
    });

    test("an unknown shop code is a field error", async () => {
      await expectProblem(registerApplicant(backend, { shopCode: "000000" }), "unknown_shop_code", {
        field: "shopCode",
      });
    });

    test("a member cannot request access", async () => {
      await expectProblem(
        createAccessRequest(administrator.send, { name: "Name", shopName: "Shop" }),
        "already_member",
      );
    });

    test("an approved applicant is an operator by default", async () => {
      const member = await registerMember(backend, administrator);
      expect(await fetchMe(member.send)).toMatchObject({
        status: "approved",
        role: "operator",
        shop: administrator.shop,
      });
    });

    test("a rejection gives its reason and is final", async () => {
      const { requestId, send } = await registerApplicant(backend, {
        shopCode: administrator.shop.code,
      });
      await administrator.members.rejectRequest(requestId, "Unknown applicant");
      expect(await fetchMe(send)).toMatchObject({
        status: "rejected",
        rejectionReason: "Unknown applicant",
      });
      await expectProblem(
        administrator.members.approveRequest(requestId),
        "request_already_decided",
      );
    });

    test("the member list shows a changed role", async () => {
      const { id } = await registerMember(backend, administrator);
      await administrator.members.changeRole(id, "setup");
      expect(await administrator.members.listMembers()).toContainEqual(
        expect.objectContaining({ id, role: "setup" }),
      );
    });

    test("a removed member keeps the session and loses the shop", async () => {
      const { id, send } = await registerMember(backend, administrator);
      await administrator.members.removeMember(id);
      const { status, shop } = await fetchMe(send);
      expect({ status, shop }).toEqual({ status: "removed" });
      await expectProblem(fetchChanges(send, null), "account_not_approved");
    });

    test("the last administrator cannot be demoted or removed", async () => {
      await expectProblem(
        administrator.members.changeRole(administrator.id, "setup"),
        "last_administrator",
      );
      await expectProblem(
        administrator.members.removeMember(administrator.id),
        "last_administrator",
      );
    });

    test("a reset code works once", async () => {
      const { id, credentials } = await registerMember(backend, administrator);
      const { resetCode } = await administrator.members.createResetCode(id);
      const input = {
        username: credentials.username,
        resetCode: resetCode.toLowerCase(),
        newPassword: "a new password",
      };
      await resetPassword(backend.send, input);
      await expectProblem(resetPassword(backend.send, input), "invalid_reset_code", {
        field: "resetCode",
      });
    });
  });
}
