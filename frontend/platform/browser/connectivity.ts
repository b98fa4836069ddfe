import type { Connectivity } from '../services';

export const connectivity: Connectivity = {
  subscribe(listener) {
    function reportState(): void {
      listener(navigator.onLine);
    }

    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
