import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getModel, getSystemName, getSystemVersion, getVersion } from 'react-native-device-info';
import type { DeviceServices } from '../types/device';
import { DateTimePicker } from './DateTimePicker';
import { InAppBrowser } from './InAppBrowser';
import { photoPicker } from './photoPicker';

// The app reads only `isConnected`. By default, NetInfo also polls a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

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
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
