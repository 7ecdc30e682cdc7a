import { DEMO_ACCOUNTS, seedDemoShop } from "./demo/seedDemoShop";
import { DEV_DATABASE_URL } from "./server/database";
import { DEV_SERVER_PORT } from "./server/port";
import { spawnServer } from "./server/serverProcess";

async function runServer(): Promise<void> {
  // An empty host listens on every interface, so that a tablet on the network can connect.
  const server = await spawnServer({
    databaseUrl: DEV_DATABASE_URL,
    host: "",
    port: DEV_SERVER_PORT,
    isLogShown: true,
  });
  for (const event of ["SIGINT", "SIGTERM", "exit"]) process.on(event, () => void server.stop());

  await seedDemoShop(server);
  console.log(`\nThe server is at ${server.url}. Logins of the demo shop:`);
  console.table(DEMO_ACCOUNTS, ["username", "password"]);
}

void runServer();
