import { z } from 'zod';

export const watchStatusSchema = z.object({ isWatched: z.boolean() }).meta({ id: 'WatchStatus' });

export type WatchStatus = z.infer<typeof watchStatusSchema>;
