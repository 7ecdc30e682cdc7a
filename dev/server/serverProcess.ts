import { execFile, spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";

import { createDatabaseIfMissing } from "./database";

/** Built by `npm run build:server`. */
const BINARY_PATH = path.resolve(__dirname, "../../server/bin/bendline");
const DEV_JWT_SECRET = "development-only-secret-of-32-bytes-or-more";
const HEALTH_POLL_INTERVAL_MS = 50;

export type RunningServer = {
  url: string;
  databaseUrl: string;
  /** Runs a server administrator's command and returns its standard output. */
  runCommand(...commandArguments: string[]): Promise<string>;
  stop(): Promise<void>;
};

type ServerOptions = { databaseUrl: string; host: string; port: number; isLogShown: boolean };

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function waitUntilHealthy(url: string, child: ChildProcess): Promise<void> {
  while (isRunning(child)) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  throw new Error(`server for ${url} exited with code ${child.exitCode} before it was healthy`);
}

export async function spawnServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, host, port, isLogShown } = options;
  const url = `http://127.0.0.1:${port}`;
  const env = {
    JWT_SECRET: DEV_JWT_SECRET,
    ...process.env,
    DATABASE_URL: databaseUrl,
    LISTEN_ADDRESS: `${host}:${port}`,
    ALLOWED_ORIGINS: "*",
    AUTH_RATE_LIMIT: "100000",
  };

  await createDatabaseIfMissing(databaseUrl);
  const child = spawn(BINARY_PATH, ["serve"], { env, stdio: isLogShown ? "inherit" : "ignore" });
  await once(child, "spawn");
  await waitUntilHealthy(url, child);

  return {
    url,
    databaseUrl,
    async runCommand(...commandArguments) {
      const { stdout } = await promisify(execFile)(BINARY_PATH, commandArguments, { env });
      return stdout;
    },
    async stop() {
      if (child.kill()) await once(child, "exit");
    },
  };
}
