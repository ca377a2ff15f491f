export interface PickedPhoto {
  uri: string;
  name: string;
  type: string;
}

export type PhotoSource = 'camera' | 'library';

/** `permission_unknown`: the picker closed without a photo, and a denied permission may be why. */
export type PhotoPickerFailure =
  'permission_denied' | 'permission_unknown' | 'camera_unavailable' | 'failed';

export type PhotoPickerResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'cancelled' | PhotoPickerFailure };

export interface PhotoPicker {
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<PhotoPickerResult>;
  /** Returns the value to append to a multipart form. */
  createFormPart: (photo: PickedPhoto) => Promise<PickedPhoto | Blob>;
}

/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  value: Date;
  minimumDate: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
