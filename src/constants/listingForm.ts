import type { Category } from '../types/api';
import type { ListingFieldErrors } from '../types/listingForm';

// These size the form's controls and hints. The server enforces them.
export const MAX_PHOTO_COUNT = 8;
export const MAX_TEXT_LENGTHS = { title: 80, condition: 60, description: 2_000 };
export const SPOT_COUNT_RANGE = { min: 10, max: 1_000 };
export const DURATION_DAYS_RANGE = { min: 1, max: 14 };

export const LISTING_STEPS = ['photos', 'details', 'pricing', 'review'] as const;

export type ListingStep = (typeof LISTING_STEPS)[number];

interface StepDetails {
  label: string;
  heading: string;
  fieldNames: (keyof ListingFieldErrors)[];
}

export const STEP_DETAILS: Record<ListingStep, StepDetails> = {
  photos: { label: 'Photos', heading: 'Show your item', fieldNames: ['photoUrls'] },
  details: {
    label: 'Details',
    heading: 'Describe it',
    fieldNames: ['title', 'category', 'eventStartsAt', 'condition', 'description'],
  },
  pricing: {
    label: 'Pricing',
    heading: 'Set your price',
    fieldNames: ['totalPriceCents', 'spotCount', 'binPriceCents', 'durationDays', 'shippingRegion'],
  },
  review: { label: 'Review', heading: 'One last look', fieldNames: [] },
};

export const CONDITION_PRESETS: Record<Category, string[]> = {
  sports_cards: ['Graded', 'Mint', 'Near mint', 'Excellent', 'Factory sealed'],
  memorabilia: ['Signed, with certificate', 'Game used', 'New with tags', 'Pre-owned'],
  tickets: ['Mobile transfer', 'E-ticket', 'Paper ticket'],
  electronics: ['New, sealed', 'Open box', 'Like new', 'Used', 'Refurbished'],
  experiences: ['Fixed date', 'Flexible date', 'Voucher'],
};
