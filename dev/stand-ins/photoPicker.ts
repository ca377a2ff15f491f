import type { PhotoPicker } from '../../src/types/pickers';

export const photoPicker: PhotoPicker = {
  pickPhotos: (source, maxCount) =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*,.heic';
      input.multiple = source === 'library';
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.onchange = () => {
        const files = [...(input.files ?? [])].slice(0, maxCount);
        const photos = files.map(file => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          type: file.type,
        }));
        resolve({ status: 'picked', photos });
      };
      input.click();
    }),

  async createUploadForm(fieldName, { uri, name, type }) {
    const response = await fetch(uri);
    const formData = new FormData();
    formData.append(fieldName, new File([await response.blob()], name, { type }));
    return formData;
  },
};
