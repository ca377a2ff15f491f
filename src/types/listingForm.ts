import type { Category, ShippingRegion } from './api';
import type { PickedPhoto } from './pickers';

/** Numbers are held as typed. Fields keep the API's names, so its errors map onto them. */
export interface ListingFormValues {
  title: string;
  category: Category | null;
  condition: string;
  description: string;
  eventStartsAt: string | null;
  totalPriceCents: string;
  spotCount: string;
  binPriceCents: string;
  durationDays: string;
  shippingRegion: ShippingRegion;
}

export type ListingFieldErrors = Partial<Record<keyof ListingFormValues | 'photoUrls', string>>;

export interface FormPhoto {
  id: string;
  /** Null until the upload has succeeded. */
  url: string | null;
  /** Null for a photo that came with an existing listing. */
  localFile: PickedPhoto | null;
}

export type PhotoUploadState =
  | { status: 'uploaded' }
  | { status: 'paused' }
  | { status: 'uploading'; progressRatio: number }
  | { status: 'failed'; message: string; canRetry: boolean };

export type FormPhotoWithUpload = FormPhoto & { upload: PhotoUploadState };
