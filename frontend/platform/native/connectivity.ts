import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../services';

export const connectivity: Connectivity = {
  subscribe(listener) {
    let wasOnline: boolean | null = null;
    let isSubscribed = true;

    // Android emits an event for every change of signal strength, so repeats are dropped.
    function reportState(state: NetworkState): void {
      const isOnline = state.isConnected !== false;
      if (!isSubscribed || isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    }

    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync()
      .catch((): NetworkState => ({}))
      .then((initialState) => {
        if (wasOnline === null) reportState(initialState);
      });

    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
