// Collects drizzle-kit's SQL files in one JSON module, because a device has no files to read.
import { writeFileSync } from "node:fs";

import { readMigrationFiles } from "drizzle-orm/migrator";

const migrationsFolder = "src/services/database/migrations";
const migrations = readMigrationFiles({ migrationsFolder }).map((migration) => migration.sql);
writeFileSync(`${migrationsFolder}/statements.generated.json`, JSON.stringify(migrations, null, 2));
