import { z } from 'zod';
import { NOTIFICATION_KINDS } from '../../db/schema/notifications.js';

export const notificationSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    kind: z.enum(NOTIFICATION_KINDS).meta({ id: 'NotificationKind' }),
    listingId: z.string().nullable(),
    orderId: z.string().nullable(),
    body: z.string(),
    read: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'Notification' });

export type Notification = z.infer<typeof notificationSchema>;
