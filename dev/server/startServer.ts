import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

import { dropDatabase, generateTestDatabaseUrl } from "./database";
import { spawnServer, type RunningServer } from "./serverProcess";

const HOST = "127.0.0.1";

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, HOST);
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

/** Starts the real server for a test, on a new database that `stop` drops. */
export async function startServer(): Promise<RunningServer> {
  const databaseUrl = generateTestDatabaseUrl();
  const port = await findFreePort();
  const server = await spawnServer({ databaseUrl, host: HOST, port, isLogShown: false });
  return {
    ...server,
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
