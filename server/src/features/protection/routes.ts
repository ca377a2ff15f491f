import { defineRoute } from '../../http/route.js';
import { getSpendingLimits } from './get-spending-limits.js';
import {
  selfExclusionInputSchema,
  spendingLimitsSchema,
  topupLimitInputSchema,
} from './schemas.js';
import { startSelfExclusion } from './self-exclusion.js';
import { setTopupLimit } from './topup-limit.js';

export const protectionRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/me/spending-limits',
      operationId: 'getSpendingLimits',
      summary: 'Get the top-up limit, the self-exclusion and the totals of the last 30 days',
      access: 'member',
      response: spendingLimitsSchema,
    },
    (dependencies, { user }) => getSpendingLimits(dependencies, user.id),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/topup-limit',
      operationId: 'setTopupLimit',
      summary: 'Lower the 30-day top-up limit at once, or raise or remove it after 24 hours',
      access: 'member',
      body: topupLimitInputSchema,
      response: spendingLimitsSchema,
    },
    async (dependencies, { user, body }) => {
      await setTopupLimit(dependencies, user.id, body.limitCents);
      return getSpendingLimits(dependencies, user.id);
    },
  ),
  defineRoute(
    {
      method: 'post',
      path: '/me/self-exclusion',
      operationId: 'startSelfExclusion',
      summary: 'Block top-ups, holds and purchases for a period that cannot be shortened',
      access: 'member',
      body: selfExclusionInputSchema,
      response: spendingLimitsSchema,
    },
    async (dependencies, { user, body }) => {
      await startSelfExclusion(dependencies, user.id, body.durationDays);
      return getSpendingLimits(dependencies, user.id);
    },
  ),
];
