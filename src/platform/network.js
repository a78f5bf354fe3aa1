import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google address. A sync attempt tests the only host that matters.
NetInfo.configure({
  useNativeReachability: false,
  reachabilityShouldRun: () => false,
});

export const network = {
  subscribe(listener) {
    let lastConnection = null;
    // NetInfo also reports the current state, and every change of signal strength.
    return NetInfo.addEventListener(({ type, isConnected }) => {
      const connection = `${type}:${isConnected}`;
      if (lastConnection && connection !== lastConnection) {
        listener();
      }
      lastConnection = connection;
    });
  },
};
