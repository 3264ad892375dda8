const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Paper loads its own icons from this package, whatever its `settings.icon` says.
const PAPER_ICONS = "@react-native-vector-icons/material-design-icons";

config.resolver.resolveRequest = (context, moduleName, platform) =>
  moduleName === PAPER_ICONS
    ? { type: "sourceFile", filePath: require.resolve("./src/components/display/PaperIcon.tsx") }
    : context.resolveRequest(context, moduleName, platform);

module.exports = config;
