const WRITE_OPERATIONS = ["PUT", "PUT", "POST", "DELETE"];
const TIMED_OUT_DELAY_MS = 20_000;

export function toggleNetwork({ random, counts }, { network }) {
  const isOnline = random.drawInteger(2) === 0;
  network.setOnline(isOnline);
  if (!isOnline) counts.outages += 1;
}

/** With a delay, later actions run while the request is in flight. */
export function loseResponse({ random, counts }, { network }) {
  network.injectFault({
    operation: random.pickItem(WRITE_OPERATIONS),
    lose: "response",
    delayMs: random.pickItem([0, 0, 2000, TIMED_OUT_DELAY_MS]),
    beforeResponse: () => (counts.lostResponses += 1),
  });
}

export function delayResponse({ random }, { network }) {
  const operation = random.pickItem([...WRITE_OPERATIONS, "GET /changes", "GET /me"]);
  network.injectFault({ operation, delayMs: random.drawInteger(5000) });
}

export function failRequest({ random }, { network }) {
  const fault = random.pickItem([
    { lose: "request" },
    { problem: "service_unavailable" },
    { problem: "rate_limited" },
    { problem: "internal_error", count: 3 },
    { response: { status: 200, body: "<html>Accept the terms to use this network</html>" } },
  ]);
  network.injectFault({ operation: random.pickItem(WRITE_OPERATIONS), ...fault });
}

export function expireAccessTokens({ server }) {
  server.expireAccessTokens();
}

export function expireSession({ server, counts }, { account }) {
  server.expireSessions(account);
  counts.expiredSessions += 1;
}

/** Rolls back every transaction for a moment, as when the app is killed before a commit. */
export async function failCommits({ clock }, { storage }) {
  storage.failStatements(/^commit/);
  await clock.advanceTime(1000);
  storage.clearFailures();
}

export async function restartApp({ counts }, client) {
  client.editor = undefined;
  await client.restart();
  counts.restarts += 1;
}
