import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  addOfflineListener(listener: (isOffline: boolean) => void): () => void;
}

export function createConnectivity(): Connectivity {
  // NetInfo polls a Google host by default. Without that poll, only `isConnected` is meaningful.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    addOfflineListener: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected === false)),
  };
}
