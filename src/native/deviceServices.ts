import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { addEventListener } from '@react-native-community/netinfo';
import { getModel, getSystemName, getSystemVersion, getVersion } from 'react-native-device-info';
import type { DeviceServices } from '../types/device';
import { DateTimePicker } from './DateTimePicker';
import { InAppBrowser } from './InAppBrowser';
import { photoPicker } from './photoPicker';

export const deviceServices: DeviceServices = {
  storage: createAsyncStorage('spotlot'),
  photoPicker,
  DateTimePicker,
  InAppBrowser,
  getDeviceDetails: () => ({
    model: getModel(),
    systemName: getSystemName(),
    systemVersion: getSystemVersion(),
    appVersion: getVersion(),
  }),
  subscribeToConnectivity: listener =>
    addEventListener(state => listener(state.isConnected !== false)),
};
