import { createMemberService, type MemberService } from "./api/memberService";
import { openDatabase } from "./database/openDatabase";
import type { AppDependencies } from "./dependencies";
import { createPreferenceService, type PreferenceService } from "./preferenceService";
import { createSessionManager } from "./session/sessionManager";
import { createSessionService, type SessionService } from "./session/sessionService";

export type AppServices = Pick<AppDependencies, "device" | "generateId" | "clock"> & {
  /** Its state holds the services of the user's shop. */
  session: SessionService;
  members: MemberService;
  preferences: PreferenceService;
  /** Stops sync and closes the database. */
  close(): Promise<void>;
};

/** Resolves once the stored session and preferences are loaded. It never waits for the network. */
export async function createAppServices(dependencies: AppDependencies): Promise<AppServices> {
  const { device, generateId, clock } = dependencies;
  const database = await openDatabase(await dependencies.openConnection());
  const preferences = await createPreferenceService(database);
  const manager = await createSessionManager(database, dependencies);

  return {
    session: createSessionService(manager, dependencies.httpAdapter),
    members: createMemberService(manager.send),
    preferences,
    device,
    generateId,
    clock,
    close(): Promise<void> {
      manager.close();
      return database.close();
    },
  };
}
