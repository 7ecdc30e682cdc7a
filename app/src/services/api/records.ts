import type { components } from "./schema.generated";

type Schemas = components["schemas"];

export type Part = Schemas["Part"];
export type Flange = Schemas["Flange"];
export type Sequence = Schemas["Sequence"];
export type Step = Schemas["Step"];
export type Machine = Schemas["Machine"];
export type Tool = Schemas["Tool"];
export type Material = Schemas["Material"];
export type TestBend = Schemas["TestBend"];
export type Changes = Schemas["Changes"];

export type Me = Schemas["Me"];
export type Role = Schemas["Role"];
export type Member = Schemas["Member"];
export type AccessRequest = Schemas["AccessRequest"];
export type AccessRequestInput = Schemas["AccessRequestInput"];
export type Credentials = Schemas["Credentials"];
export type PasswordChangeInput = Schemas["PasswordChangeInput"];
export type PasswordResetInput = Schemas["PasswordResetInput"];
export type ResetCode = Schemas["ResetCode"];
export type Tokens = Schemas["Tokens"];
export type Problem = Schemas["Problem"];

type RecordsByCollection = {
  materials: Material;
  machines: Machine;
  tools: Tool;
  parts: Part;
  sequences: Sequence;
  testBends: TestBend;
};

export type Collection = keyof RecordsByCollection;
export type SetupCollection = "materials" | "machines" | "tools";
export type RecordOf<Name extends Collection> = RecordsByCollection[Name];
export type AnyRecord = RecordOf<Collection>;
export type RecordKey = { collection: Collection; id: string };

export type ServerField = "version" | "shopId" | "ownerId" | "updatedAt" | "deletedAt";

/** What an editor saves. A whole record is assignable to it. */
export type RecordInput<Name extends Collection> = Omit<RecordOf<Name>, ServerField> & {
  id: string;
  /** The `version` of the record that the editor's values came from. Absent for a new record. */
  version?: number;
};
