import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { getWallet } from './get-wallet.js';
import { listTransactions } from './list-transactions.js';
import { walletSchema, walletTransactionSchema } from './schemas.js';

export const walletRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/wallet',
      operationId: 'getWallet',
      summary: 'Get the balance and earnings',
      access: 'member',
      response: walletSchema,
    },
    ({ db }, { user }) => getWallet(db, user.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/wallet/transactions',
      operationId: 'listTransactions',
      summary: 'List wallet transactions, newest first',
      access: 'member',
      query: pageQuerySchema,
      response: createPageSchema(walletTransactionSchema),
    },
    ({ db }, { user, query }) => listTransactions(db, user.id, query.page),
  ),
];
