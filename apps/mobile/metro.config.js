const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Paper loads its own icons from this package, whatever its `settings.icon` says.
const PAPER_ICONS = "@react-native-vector-icons/material-design-icons";

config.resolver.resolveRequest = (context, moduleName, platform) =>
  moduleName === PAPER_ICONS
    ? { type: "sourceFile", filePath: require.resolve("./src/components/display/PaperIcon.tsx") }
    : context.resolveRequest(context, moduleName, platform);

// A module runs when it is first used, so a launch pays only for its first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
