import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import imports from "eslint-plugin-import";
import typescript from "typescript-eslint";

/** @param {string} files @param {string} regex @param {string} message */
const forbidImports = (files, regex, message) => ({
  files: [files],
  rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
});

/** Each layer may import those after it, and none before it. */
const SERVER_LAYERS = ["{http,operator}", "modules", "common", "infra"];
const APP_LAYERS = ["{screens,navigation}", "components", "hooks", "session", "platform", "offline", "api"];

/** @param {string} root @param {string[]} layers */
const layerZones = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}/**`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}/**`),
    message: `Imports run one way: ${layers.join(" → ")}.`,
  }));

const ZONES = [
  ...layerZones("apps/api/src", SERVER_LAYERS),
  ...layerZones("apps/mobile/src", APP_LAYERS),
  {
    target: "apps/api/src/modules/jobs/core",
    from: "apps/api/src/modules",
    except: ["jobs/core"],
    message: "Features import the job core, not the reverse.",
  },
  { target: "packages", from: "apps", message: "The apps import the packages, not the reverse." },
];

const PAPER = "react-native-paper";
const BUNDLES_ALL_OF_PAPER = "Paper's Babel plugin misses this, and the whole library would be bundled.";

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
  {
    files: ["{apps,packages}/*/src/**/*.{ts,tsx}"],
    extends: [imports.flatConfigs.typescript],
    settings: {
      "import/resolver": { typescript: true },
      // Looking for circles inside libraries would take minutes.
      "import/ignore": ["node_modules", "/dist/"],
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: ZONES }],
    },
  },
  {
    files: ["apps/mobile/{App.tsx,src/**}"],
    rules: {
      "no-restricted-syntax": [
        "error",
        ...[
          `ImportDeclaration[source.value="${PAPER}"] > ImportNamespaceSpecifier`,
          `ImportDeclaration[source.value="${PAPER}"] > [imported.name=/^MD[23](Light|Dark)Theme$/]`,
          `:matches(ExportNamedDeclaration, ExportAllDeclaration)[source.value="${PAPER}"]`,
        ].map((selector) => ({ selector, message: BUNDLES_ALL_OF_PAPER })),
      ],
    },
  },
  forbidImports(
    "packages/domain/src/**",
    "^(@concrete/|node:|@?react|expo)",
    "The domain imports no platform.",
  ),
  forbidImports(
    "apps/mobile/src/{api,offline}/**",
    "^(@?react|expo|zustand$)",
    "The offline stores and the API client are free of React and of the device.",
  ),
);
