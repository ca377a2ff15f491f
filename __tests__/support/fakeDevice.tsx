import { View } from 'react-native';

/** `storedItems` is the phone's storage; pass it to a second render to simulate a restart. */
export function createFakeDevice({
  storedItems = new Map(),
  isConnected = true,
  ...overrides
} = {}) {
  let connectivityListener;
  return {
    storedItems,
    setIsConnected: (value: boolean) => connectivityListener(value),
    storage: {
      getItem: async key => storedItems.get(key) ?? null,
      setItem: async (key, value) => storedItems.set(key, value),
      removeItem: async key => storedItems.delete(key),
    },
    photoPicker: {
      pickPhotos: jest.fn(async () => ({ status: 'cancelled' })),
      async createUploadForm(fieldName, photo) {
        const formData = new FormData();
        formData.append(fieldName, new Blob([photo.uri]));
        return formData;
      },
    },
    DateTimePicker: props => <View testID="date-time-picker" {...props} />,
    InAppBrowser: props => <View testID="in-app-browser" {...props} />,
    getDeviceDetails: () => ({ model: 'Test phone' }),
    subscribeToConnectivity(listener) {
      connectivityListener = listener;
      listener(isConnected);
      return () => {};
    },
    ...overrides,
  };
}
