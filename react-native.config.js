module.exports = {
  // `npx react-native-asset` links these into the native projects.
  assets: ['./src/assets/fonts'],
};
