import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // The reachability probe polls a Google host, which some networks block.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // `isConnected` is null while the state is unknown.
      return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  };
}
