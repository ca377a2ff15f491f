import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../types/pickers';

/** Leaves a 12-megapixel photo as it is, and scales larger ones down for a shorter upload. */
const MAX_SIDE_PIXELS = 4_096;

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
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
    });
    if (errorCode) {
      return { status: ERROR_STATUSES[errorCode] };
    }
    if (!assets) {
      // On iOS the library never checks camera access. When it is denied, the viewfinder is black
      // and the member can only cancel.
      const isIosCamera = Platform.OS === 'ios' && source === 'camera';
      return { status: isIosCamera ? 'permission_unknown' : 'cancelled' };
    }
    const photos = assets.flatMap(({ uri, fileName = 'photo.jpg', type = 'image/jpeg' }) =>
      uri ? [{ uri, name: fileName, type }] : [],
    );
    // Android's fallback picker ignores selectionLimit.
    return { status: 'picked', photos: photos.slice(0, maxCount) };
  },

  // React Native's FormData reads the file from its URI.
  createUploadForm(fieldName, photo) {
    const formData = new FormData();
    formData.append(fieldName, photo);
    return Promise.resolve(formData);
  },
};
