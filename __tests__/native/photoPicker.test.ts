import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from '../../src/native/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

it('returns no more photos than requested', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a' }, { uri: 'file:///b' }] });

  expect(await photoPicker.pickPhotos('library', 1)).toEqual({
    status: 'picked',
    photos: [{ uri: 'file:///a', name: 'photo.jpg', type: 'image/jpeg' }],
  });
});

it('reports a denied permission', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  expect(await photoPicker.pickPhotos('library', 8)).toEqual({ status: 'permission_denied' });
});

it('treats a cancelled camera as possibly denied on iOS only', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhotos('camera', 8)).toEqual({
    status: Platform.select({ ios: 'permission_unknown', android: 'cancelled' }),
  });
});
