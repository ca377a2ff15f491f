import { z } from 'zod';
import { MAX_SPOT_COUNT } from '../listings/input-schemas.js';
import { listingStateSchema } from '../listings/schemas.js';

const SPOT_NUMBER_MESSAGE = 'Use a whole number from 1 to 1,000.';
const SPOT_LIST_MESSAGE = 'Choose 1 to 1,000 spots.';

export const spotNumberSchema = z
  .int(SPOT_NUMBER_MESSAGE)
  .min(1, SPOT_NUMBER_MESSAGE)
  .max(MAX_SPOT_COUNT, SPOT_NUMBER_MESSAGE);

const spotNumbersSchema = z
  .array(spotNumberSchema, SPOT_LIST_MESSAGE)
  .min(1, SPOT_LIST_MESSAGE)
  .max(MAX_SPOT_COUNT, SPOT_LIST_MESSAGE)
  .refine(numbers => new Set(numbers).size === numbers.length, 'List each spot only once.')
  .overwrite(numbers => numbers.toSorted((first, second) => first - second));

export const holdInputSchema = z
  .object({
    spotNumbers: spotNumbersSchema.optional(),
    randomSpotCount: spotNumberSchema.optional(),
  })
  .refine(
    input => (input.spotNumbers === undefined) !== (input.randomSpotCount === undefined),
    'Send either spotNumbers or randomSpotCount.',
  )
  .meta({ id: 'HoldInput' });

const holdSchema = z.object({ number: z.int(), heldUntil: z.date() }).meta({ id: 'Hold' });

export const activeHoldsSchema = z
  .object({ activeHolds: z.array(holdSchema) })
  .meta({ id: 'ActiveHolds' });

export const spotGridSchema = z
  .object({
    listingState: listingStateSchema,
    soldNumbers: z.array(z.number()).meta({ description: 'Includes ownedNumbers' }),
    heldNumbers: z.array(z.number()).meta({ description: 'Held by other members' }),
    ownedNumbers: z.array(z.number()),
    activeHolds: z.array(holdSchema),
  })
  .meta({ id: 'SpotGrid' });

export const purchaseInputSchema = z
  .object({ spotNumbers: spotNumbersSchema })
  .meta({ id: 'PurchaseInput' });

export const purchaseSchema = z
  .object({
    purchaseTxnId: z.string(),
    spotNumbers: z.array(z.int()),
    amountCents: z.int(),
    balanceCents: z.int(),
    listingState: listingStateSchema,
  })
  .meta({ id: 'Purchase' });

export type HoldInput = z.infer<typeof holdInputSchema>;
export type ActiveHolds = z.infer<typeof activeHoldsSchema>;
export type SpotGrid = z.infer<typeof spotGridSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
