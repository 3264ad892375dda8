const path = require("node:path");

const lucide = path.dirname(require.resolve("lucide-react-native/icons/check"));

/** Every test runs under both phones' presets. */
function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/device-mocks.ts"],
    setupFilesAfterEnv: [
      "<rootDir>/test/support/ui-mocks.ts",
      "<rootDir>/test/support/unmount.ts",
      "<rootDir>/test/support/device-resets.ts",
    ],
    moduleNameMapper: {
      "^lucide-react-native/icons/(.*)$": path.join(lucide, "$1.js"),
      "^@react-native-vector-icons/material-design-icons$": "<rootDir>/src/components/display/PaperIcon.tsx",
    },
    // d3 ships only ES modules, in .mjs files that the preset does not transform.
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@sentry/react-native|d3-|internmap))",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 60_000 };
