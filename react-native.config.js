module.exports = {
  dependencies: {
    // iOS allows one notification delegate, and expo-notifications is it.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
