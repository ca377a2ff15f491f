import { z } from 'zod';
import { orderSourceEnum, orderStatusEnum } from '../../db/schema/orders.js';

export const orderSchema = z
  .object({
    id: z.string(),
    listingId: z.string(),
    buyerId: z.string(),
    sellerId: z.string(),
    source: z.enum(orderSourceEnum.enumValues),
    status: z.enum(orderStatusEnum.enumValues),
  })
  .meta({ id: 'Order' });

export type Order = z.infer<typeof orderSchema>;
