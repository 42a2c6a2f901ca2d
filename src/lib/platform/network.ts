import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** The system's view of connectivity. It is a hint: requests are attempted whatever it says. */
export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribeToChanges(listener: (isOnline: boolean) => void): () => void;
}

function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createNetwork(): Network {
  return {
    isOnline: async () => isConnected(await getNetworkStateAsync()),
    subscribeToChanges(listener) {
      const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
      return () => subscription.remove();
    },
  };
}
