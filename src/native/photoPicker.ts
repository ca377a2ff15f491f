import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../types/pickers';

const ERROR_STATUSES = {
  permission: 'permission_denied',
  camera_unavailable: 'camera_unavailable',
  others: 'failed',
} as const;

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { assets, errorCode } = await launchPicker({
      mediaType: 'photo',
      selectionLimit: maxCount,
      assetRepresentationMode: 'compatible',
      quality: 0.8,
    });
    if (errorCode) {
      return { status: ERROR_STATUSES[errorCode] };
    }
    if (!assets) {
      return { status: 'cancelled' };
    }
    const photos = assets.flatMap(({ uri, fileName = 'photo.jpg', type = 'image/jpeg' }) =>
      uri ? [{ uri, name: fileName, type }] : [],
    );
    return { status: 'picked', photos };
  },

  // React Native's FormData reads the file from its URI.
  createFormPart: photo => Promise.resolve(photo),
};
