module.exports = {
  // After a change, relink with `npx react-native-asset@2.3.0`.
  assets: ['./src/assets/fonts'],
};
