module.exports = {
  // `npx react-native-asset` links these into both native projects.
  assets: ['./assets/fonts'],
};
