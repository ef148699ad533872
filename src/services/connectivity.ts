import NetInfo from '@react-native-community/netinfo';

export type SubscribeToConnectivity = (listener: (isConnected: boolean) => void) => () => void;

export const subscribeToConnectivity: SubscribeToConnectivity = (listener) => {
  // The default reachability check would send requests to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
};
