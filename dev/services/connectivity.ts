import type {Connectivity} from '../../src/services/device';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    notifyListener();
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
  waitForAccessPrompt: async () => false,
};
