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
  /** Returns a multipart form that holds the photo's file under `fieldName`. */
  createUploadForm: (fieldName: string, photo: PickedPhoto) => Promise<FormData>;
}

/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  value: Date;
  minimumDate: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
