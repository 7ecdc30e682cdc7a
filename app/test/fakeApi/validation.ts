import { readFileSync } from "node:fs";
import { join } from "node:path";

import { load } from "js-yaml";
import { z } from "zod";

import type { Flange } from "../../src/services/api/records";
import { ProblemError } from "./problems";

const CONTRACT_PATH = join(__dirname, "../../../server/api/openapi.yaml");

const validators = new Map<string, z.ZodType>();
let definitions;

/** Returns the contract's schemas, without the UUID format so that tests can use readable IDs. */
function loadDefinitions() {
  const contract = readFileSync(CONTRACT_PATH, "utf8");
  const { schemas } = load(
    contract.replaceAll("#/components/schemas/", "#/definitions/"),
  ).components;
  return { ...schemas, Id: { type: "string" } };
}

function getValidator(schemaName: string) {
  if (!validators.has(schemaName)) {
    definitions ??= loadDefinitions();
    const schema = { ...definitions[schemaName], definitions };
    validators.set(schemaName, z.fromJSONSchema(schema, { defaultTarget: "openapi-3.0" }));
  }
  return validators.get(schemaName);
}

export function validateBody(schemaName: string, body: unknown) {
  const issue = getValidator(schemaName).safeParse(body).error?.issues[0];
  if (!issue) return;
  const path = issue.code === "unrecognized_keys" ? [...issue.path, issue.keys[0]] : issue.path;
  throw new ProblemError("validation_failed", { detail: issue.message, field: path.join(".") });
}

export function validatePassword(field: string, password: string) {
  const byteCount = Buffer.byteLength(password);
  if (byteCount < 8 || byteCount > 72) throw new ProblemError("validation_failed", { field });
}

export function validateFlanges(flanges: Flange[]) {
  flanges.forEach((flange, index) => {
    if (flange.index !== index)
      throw new ProblemError("validation_failed", { field: `flanges.${index}.index` });
    if ((index === flanges.length - 1) !== (flange.bendAngleDeg === undefined)) {
      throw new ProblemError("validation_failed", { field: `flanges.${index}.bendAngleDeg` });
    }
  });
}
