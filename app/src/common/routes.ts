import type { CompositeScreenProps } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export const PART_STEPS = ["Sketch", "Size", "Adjust", "Sequence", "Simulate", "Program"] as const;

export type PartStep = (typeof PART_STEPS)[number];

export type SetupTab = "machines" | "tools" | "materials" | "testBends";

export type RootStackParamList = {
  SignIn: undefined;
  ResetPassword: { username?: string } | undefined;
  RequestAccount: undefined;
  RequestStatus: undefined;
  Parts: undefined;
  /** An unknown `partId` starts a new part. `screen` and `params` open it on its Run. */
  Part: { partId: string; screen?: "Run"; params?: PartStackParamList["Run"] };
  Setup: { tab?: SetupTab } | undefined;
  Members: undefined;
  Settings: undefined;
  /** With `recordId`, that record's conflict opens at once. */
  Sync: { recordId?: string } | undefined;
};

export type PartStackParamList = Record<PartStep, undefined> & {
  /** Without `shouldResume`, Run starts by confirming the blank. */
  Run: { shouldResume: boolean } | undefined;
};

export type PartRoute = keyof PartStackParamList;

export type RootScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

export type PartScreenProps<Route extends PartRoute> = CompositeScreenProps<
  NativeStackScreenProps<PartStackParamList, Route>,
  RootScreenProps<"Part">
>;
