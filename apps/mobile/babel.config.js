module.exports = {
  presets: ["babel-preset-expo"],
  // Leaves the parts of Paper that the app does not use out of the bundle.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
