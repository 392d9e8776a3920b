module.exports = {
  dependencies: {
    // iOS uses NativeTextFilesIOS instead. This library calls PhotoKit, so App Store Connect would
    // require a photo library purpose string, and App Review rejects one that states no purpose.
    '@dr.pogodin/react-native-fs': { platforms: { ios: null } },
    // Android uses ReconcileJobService instead. While an activity exists, this library calls
    // JavaScript outside a headless task, where timers are paused and `fetch` never resolves.
    'react-native-background-fetch': { platforms: { android: null } },
  },
};
