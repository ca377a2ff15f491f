import { z } from 'zod';
import { countrySchema } from '../../http/validation.js';

export const addressSchema = z
  .object({
    recipientName: z.string(),
    line1: z.string(),
    line2: z.string().optional(),
    city: z.string(),
    region: z.string(),
    postalCode: z.string(),
    country: countrySchema,
  })
  .meta({ id: 'Address' });
