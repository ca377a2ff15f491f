import type { DeviceServices } from '../../src/types/device';
import { DateTimePicker } from './DateTimePicker';
import { InAppBrowser } from './InAppBrowser';
import { photoPicker } from './photoPicker';

export const deviceServices: DeviceServices = {
  storage: {
    getItem: key => Promise.resolve(localStorage.getItem(key)),
    setItem: (key, value: string) => Promise.resolve(localStorage.setItem(key, value)),
    removeItem: key => Promise.resolve(localStorage.removeItem(key)),
  },
  photoPicker,
  DateTimePicker,
  InAppBrowser,
  getDeviceDetails: () => ({ model: 'Browser preview' }),
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};
