import { DURATION_DAYS_RANGE, MAX_TEXT_LENGTHS, SPOT_COUNT_RANGE } from '../constants/listingForm';
import type { Category, Listing, ListingInput, QueryOf } from '../types/api';
import type {
  FormPhoto,
  FormPhotoWithUpload,
  ListingFieldErrors,
  ListingFormValues,
} from '../types/listingForm';
import { formatCentsForInput, parseCents, validateAmount } from './money';
import { formatInteger, parseInteger } from './text';

interface Range {
  min: number;
  max: number;
}

export const EMPTY_FORM_VALUES: ListingFormValues = {
  title: '',
  category: null,
  condition: '',
  description: '',
  eventStartsAt: null,
  totalPriceCents: '',
  spotCount: '10',
  binPriceCents: '',
  durationDays: '7',
  shippingRegion: 'domestic',
};

export function isEventCategory(category: Category | null): boolean {
  return category === 'tickets' || category === 'experiences';
}

export function toFormValues(listing: Listing): ListingFormValues {
  return {
    title: listing.title,
    category: listing.category,
    condition: listing.condition,
    description: listing.description,
    eventStartsAt: listing.eventStartsAt,
    totalPriceCents: formatCentsForInput(listing.totalPriceCents),
    spotCount: String(listing.spotCount),
    binPriceCents: formatCentsForInput(listing.binPriceCents),
    durationDays: String(listing.durationDays),
    shippingRegion: listing.shippingRegion,
  };
}

/** Returns null until both the total price and the spot count can be read. */
export function parsePricing(
  values: Pick<ListingFormValues, 'totalPriceCents' | 'spotCount' | 'binPriceCents'>,
): QueryOf<'estimateEarnings'> | null {
  const totalPriceCents = parseCents(values.totalPriceCents);
  const spotCount = parseInteger(values.spotCount);
  if (totalPriceCents === null || spotCount === null) {
    return null;
  }
  return {
    totalPriceCents,
    spotCount,
    binPriceCents: parseCents(values.binPriceCents) ?? undefined,
  };
}

/** `values` must have passed `validateListingForm`. */
export function toListingInput(values: ListingFormValues, photos: FormPhoto[]): ListingInput {
  return {
    ...values,
    photoUrls: photos.flatMap(photo => photo.url ?? []),
    category: requireValue(values.category, 'category'),
    eventStartsAt: isEventCategory(values.category) ? values.eventStartsAt : null,
    totalPriceCents: requireValue(parseCents(values.totalPriceCents), 'totalPriceCents'),
    spotCount: requireValue(parseInteger(values.spotCount), 'spotCount'),
    binPriceCents: requireValue(parseCents(values.binPriceCents), 'binPriceCents'),
    durationDays: requireValue(parseInteger(values.durationDays), 'durationDays'),
  };
}

/** Finds what is missing, unreadable or too long. The server checks every other rule. */
export function validateListingForm(values: ListingFormValues): ListingFieldErrors {
  return {
    title: values.title.trim() ? findLengthError(values, 'title') : 'Enter a title.',
    category: values.category ? undefined : 'Choose a category.',
    condition: values.condition.trim()
      ? findLengthError(values, 'condition')
      : 'Enter the condition.',
    description: findLengthError(values, 'description'),
    totalPriceCents: findAmountError(values.totalPriceCents),
    spotCount: findRangeError(values.spotCount, SPOT_COUNT_RANGE, 'spots'),
    binPriceCents: findAmountError(values.binPriceCents),
    durationDays: findRangeError(values.durationDays, DURATION_DAYS_RANGE, 'days'),
  };
}

export function findUploadError(photos: FormPhotoWithUpload[]): string | undefined {
  const statuses = photos.map(photo => photo.upload.status);
  if (statuses.includes('failed')) {
    return "Retry or remove the photos that didn't upload.";
  }
  const isComplete = statuses.every(status => status === 'uploaded');
  return isComplete ? undefined : 'Wait for your photos to finish uploading.';
}

/** "10 to 1,000 spots". */
export function formatRange({ min, max }: Range, unit: string): string {
  return `${formatInteger(min)} to ${formatInteger(max)} ${unit}`;
}

function findLengthError(
  values: ListingFormValues,
  fieldName: keyof typeof MAX_TEXT_LENGTHS,
): string | undefined {
  const maxLength = MAX_TEXT_LENGTHS[fieldName];
  return values[fieldName].trim().length > maxLength
    ? `Use at most ${formatInteger(maxLength)} characters.`
    : undefined;
}

function findAmountError(text: string): string | undefined {
  const result = validateAmount(text);
  return result === true ? undefined : result;
}

function findRangeError(text: string, range: Range, unit: string): string | undefined {
  const value = parseInteger(text);
  const isInRange = value !== null && value >= range.min && value <= range.max;
  return isInRange ? undefined : `Use ${formatRange(range, unit)}.`;
}

function requireValue<Value>(value: Value | null, fieldName: keyof ListingFormValues): Value {
  if (value === null) {
    throw new Error(`Listing form field ${fieldName} is missing or unreadable`);
  }
  return value;
}
