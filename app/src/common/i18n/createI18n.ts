import { createInstance, type i18n } from "i18next";

import { adjust } from "./en/adjust";
import { auth } from "./en/auth";
import { common } from "./en/common";
import { errors } from "./en/errors";
import { members } from "./en/members";
import { numberField } from "./en/numberField";
import { part } from "./en/part";
import { parts } from "./en/parts";
import { program } from "./en/program";
import { run } from "./en/run";
import { sequence } from "./en/sequence";
import { settings } from "./en/settings";
import { setup } from "./en/setup";
import { simulate } from "./en/simulate";
import { size } from "./en/size";
import { sketch } from "./en/sketch";
import { steps } from "./en/steps";
import { sync } from "./en/sync";

const translation = {
  adjust,
  auth,
  common,
  errors,
  members,
  numberField,
  part,
  parts,
  program,
  run,
  sequence,
  settings,
  setup,
  simulate,
  size,
  sketch,
  steps,
  sync,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: "en",
    resources: { en: { translation } },
    initAsync: false,
    // React Native renders strings as text. Code that builds HTML escapes it there.
    interpolation: { escapeValue: false },
  });
  return instance;
}
