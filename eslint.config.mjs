import { readdirSync } from "node:fs";

import js from "@eslint/js";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import reactNative from "eslint-plugin-react-native";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/test/**", "e2e/**"];
const FEATURE_NAMES = readdirSync(new URL("app/src/features", import.meta.url));

/** Forbids `files` to import dev/, or a path that enters one of `directories`. */
function restrictImports(files, directories, otherPatterns = []) {
  const patterns = [
    { regex: "^@bendline/dev|(^|/)dev/", message: "Nothing imports dev/." },
    {
      regex: `^(\\.\\./)+(${directories.join("|")})(/|$)`,
      message: "Imports run one way: navigation, features, context, services and common, engine.",
    },
    ...otherPatterns,
  ];
  return { files, rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] } };
}

const ROOT_LAYERS = ["index", "App", "navigation"];

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/test-results", "**/*.generated.*", "server"]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: "error",
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  { files: ["**/*.js"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-deprecated": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["app/src/**", "packages/*/src/**"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", { name: "crypto", message: "Hermes has no crypto." }],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes has no toSorted." },
        ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"].map((property) => ({
          object: "Intl",
          property,
          message: `Hermes has no Intl.${property}.`,
        })),
      ],
    },
  },
  {
    files: ["app/src/**", "dev/*.tsx"],
    extends: [reactHooks.configs.flat.recommended],
    plugins: { react, "react-native": reactNative },
    settings: { react: { version: "detect" } },
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXElement > JSXExpressionContainer > Literal",
          message: "A string outside <Text> crashes on a device, even a space.",
        },
      ],
      "react/jsx-key": "error",
      "react/jsx-no-literals": ["error", { noStrings: true, ignoreProps: true }],
      "react-native/no-inline-styles": "error",
      "react-native/no-raw-text": "error",
    },
  },
  restrictImports(["app/**", "packages/**"], ["e2e"]),
  ...FEATURE_NAMES.map((name) =>
    restrictImports(
      [`app/src/features/${name}/**`],
      [...ROOT_LAYERS, "features", ...FEATURE_NAMES.filter((other) => other !== name)],
    ),
  ),
  restrictImports(["app/src/context/**"], [...ROOT_LAYERS, "features"]),
  restrictImports(["app/src/services/**"], [...ROOT_LAYERS, "features", "context"]),
  restrictImports(
    ["app/src/common/**"],
    [...ROOT_LAYERS, "features", "context"],
    [{ regex: "/services/", allowTypeImports: true, message: "common uses only their types." }],
  ),
);
