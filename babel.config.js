module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must be last. Without it the app bundles, but no gesture moves.
  plugins: ['react-native-worklets/plugin'],
};
