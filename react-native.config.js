module.exports = {
  dependencies: {
    // Its pods cannot be built for a simulator on Apple silicon, and iOS reads
    // text by itself: see ios/Guaya/GuayaTextReader.m.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
