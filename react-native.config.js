module.exports = {
  dependencies: {
    // Android uses ReconcileJobService instead. While an activity exists, this library calls
    // JavaScript outside a headless task, where timers are paused and `fetch` never resolves.
    'react-native-background-fetch': { platforms: { android: null } },
  },
};
