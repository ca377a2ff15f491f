import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute } from '../../http/route.js';

export const healthRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the database answers',
      access: 'public',
      response: z.object({ status: z.literal('ok') }),
    },
    async ({ db }) => {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  ),
];
