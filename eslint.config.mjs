import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import typescript from "typescript-eslint";

/** @param {string} files @param {string[]} group @param {string} message */
const forbidImports = (files, group, message) => ({
  files: [files],
  rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
});

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/.turbo/", "data/"]),
  {
    files: ["apps/mobile/**"],
    extends: [expo],
    rules: { "import/no-unresolved": "off", "import/namespace": "off" },
  },
  { ignores: ["apps/mobile/**"], extends: [typescript.configs.recommended] },
  {
    files: ["{apps,packages}/*/src/**/*.{ts,tsx}"],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
    },
  },
  { files: ["apps/mobile/test/**"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  forbidImports(
    "packages/domain/src/**",
    ["@concrete/*", "node:*", "react*"],
    "The domain imports no platform.",
  ),
  forbidImports(
    "apps/api/src/{common,infra}/**",
    ["**/modules/**"],
    "Imports run from modules to common to infra.",
  ),
  forbidImports(
    "apps/mobile/src/{api,offline}/**",
    ["**/screens/**", "**/components/**"],
    "Screens import data, not the reverse.",
  ),
);
