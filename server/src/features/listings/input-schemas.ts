import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  createCentsSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../http/validation.js';
import { MAX_PHOTO_COUNT } from '../media/photo-urls.js';
import { categorySchema, listingStateSchema, shippingRegionSchema } from './schemas.js';

export const MAX_SPOT_COUNT = 1_000;
const MAX_PRICE_CENTS = 10_000_000;
const SPOT_COUNT_MESSAGE = 'Use 10 to 1,000 spots.';
const DURATION_MESSAGE = 'Choose 1 to 14 days.';
const EVENT_TIME_MESSAGE = 'Enter a valid event date and time.';

const priceSchema = createCentsSchema(1, MAX_PRICE_CENTS);
const spotCountSchema = z
  .int(SPOT_COUNT_MESSAGE)
  .min(10, SPOT_COUNT_MESSAGE)
  .max(MAX_SPOT_COUNT, SPOT_COUNT_MESSAGE);

export const listingInputSchema = z
  .object({
    title: createRequiredTextSchema(80, 'Enter a title.').overwrite(title =>
      title.replace(/\s+/g, ' '),
    ),
    category: categorySchema,
    condition: createRequiredTextSchema(60, 'Enter the condition.'),
    description: createTextSchema(2_000, 'Enter a description.'),
    photoUrls: z
      .array(createTextSchema(200), 'Add your photos.')
      .max(MAX_PHOTO_COUNT, `Use at most ${MAX_PHOTO_COUNT} photos.`),
    totalPriceCents: priceSchema,
    spotCount: spotCountSchema,
    binPriceCents: priceSchema,
    durationDays: z.int(DURATION_MESSAGE).min(1, DURATION_MESSAGE).max(14, DURATION_MESSAGE),
    shippingRegion: shippingRegionSchema,
    eventStartsAt: z.iso
      .datetime({ offset: true, error: EVENT_TIME_MESSAGE })
      // Only the years 2000 to 2999: PostgreSQL refuses some that ISO 8601 allows.
      .refine(text => text.startsWith('2'), EVENT_TIME_MESSAGE)
      .transform(text => new Date(text))
      .nullish(),
  })
  .meta({ id: 'ListingInput' });

export const listingChangesSchema = listingInputSchema.partial();

export const pricingQuerySchema = z.object({
  totalPriceCents: z.preprocess(Number, priceSchema),
  spotCount: z.preprocess(Number, spotCountSchema),
  binPriceCents: z.preprocess(Number, priceSchema).optional(),
});

export const ownListingsQuerySchema = pageQuerySchema.extend({
  state: listingStateSchema.optional(),
});

export type OwnListingsQuery = z.infer<typeof ownListingsQuerySchema>;
export type ListingInput = z.infer<typeof listingInputSchema>;
export type PricingInput = z.infer<typeof pricingQuerySchema>;
