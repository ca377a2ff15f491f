import type { ComponentType } from 'react';
import type { Storage } from 'redux-persist';
import type { DeviceDetails } from './api';
import type { DateTimePickerProps, PhotoPicker } from './pickers';

export interface InAppBrowserProps {
  url: string;
  onLoad: () => void;
  onError: () => void;
}

/** What the app needs from the phone. Each entry point passes its own to `<App>`. */
export interface DeviceServices {
  storage: Storage;
  photoPicker: PhotoPicker;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  InAppBrowser: ComponentType<InAppBrowserProps>;
  getDeviceDetails: () => DeviceDetails;
  /** Returns the function that unsubscribes. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => () => void;
}
