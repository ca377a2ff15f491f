import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { auditLedger } from '../../src/features/wallet/audit-ledger.js';
import { MINUTE_MS } from '../../src/utils/time.js';
import { runNpmScript } from '../support/built-instance.js';
import { startDeployment, type Deployment } from '../support/deployment.js';
import { queryRows, type Context } from './context.js';
import { FAULT_KINDS } from './history.js';
import { OUTCOME_KINDS } from './outcomes.js';
import { createContext, runRecovery } from './phases.js';
import { disableProviderFaults, enableProviderFaults } from './provider-faults.js';
import { FAULTS_OPERATION_COUNT, FAULTS_SEED, TRAFFIC_TIMEOUT_MS } from './settings.js';
import { runTraffic } from './traffic.js';

const RUN_TIMEOUT_MS = TRAFFIC_TIMEOUT_MS + 10 * MINUTE_MS;

let deployment: Deployment;
let context: Context;
let outcomeCounts: Record<string, number>;

beforeAll(async () => {
  await runNpmScript('build');
  deployment = await startDeployment();
  context = await createContext(deployment);

  enableProviderFaults(context);
  outcomeCounts = await runTraffic(context);
  disableProviderFaults(context);
  await runRecovery(context);

  const { moneyOperationCount, faultCounts } = context.history;
  console.log({ FAULTS_SEED, moneyOperationCount, faultCounts, outcomeCounts });
}, RUN_TIMEOUT_MS);

afterAll(() => deployment?.stop());

function findDuplicates(values: string[]): string[] {
  return values.toSorted().filter((value, index, sorted) => value === sorted[index - 1]);
}

function expectSameItems(actualItems: string[], expectedItems: string[]): void {
  expect(actualItems.toSorted()).toEqual(expectedItems.toSorted());
}

async function queryLines(statement: string, values: unknown[] = []): Promise<string[]> {
  return (await queryRows(context, statement, values)).map(row => Object.values(row).join(' '));
}

/** Returns "<refId> <currency> <amount in PayPal's format>" for each completed transaction. */
function listCompletedAmounts(type: string): Promise<string[]> {
  return queryLines(
    `select ref_id, currency, round(abs(amount_cents) / 100.0, 2)
     from wallet_txns join wallets using (user_id) where type = $1 and status = 'done'`,
    [type],
  );
}

describe('requests', () => {
  it('stores every acknowledged purchase exactly once, with its spots and amount', async () => {
    const purchases = context.history.listAcknowledgedRequests('spot_purchase');

    const storedPurchases = await queryLines(
      `select id, wallet_txns.user_id, -amount_cents, array_agg(number order by number)
       from wallet_txns join spots on purchase_txn_id = id where id = any($1) group by id`,
      [purchases.map(purchase => purchase.purchaseTxnId)],
    );

    expectSameItems(
      storedPurchases,
      purchases.map(
        ({ purchaseTxnId, userId, amountCents, spotNumbers }) =>
          `${purchaseTxnId} ${userId} ${amountCents} ${spotNumbers}`,
      ),
    );
  });

  it.each(['spot_purchase', 'bin_purchase', 'topup', 'payout'] as const)(
    'stores one %s for each acknowledged key, and none for a refused key',
    async type => {
      const excludedUserIds = context.history.idempotentRequests
        .filter(request => request.type === type && request.isOutcomeUnknown)
        .map(request => request.userId);
      const expectedUserIds = context.history
        .listAcknowledgedRequests(type)
        .map(request => request.userId)
        .filter(userId => !excludedUserIds.includes(userId));

      const storedUserIds = await queryLines(
        `select user_id from wallet_txns where type = $1 and user_id <> all($2)
         and id not in (select id from payouts where kind = 'closing')`,
        [type, excludedUserIds],
      );

      expectSameItems(storedUserIds, expectedUserIds);
    },
  );

  it('answers a repeated key with the same transaction or order', () => {
    const inconsistentRequests = context.history.idempotentRequests.filter(
      ({ acknowledgements }) =>
        new Set(acknowledgements.map(body => body.purchaseTxnId ?? body.id)).size > 1,
    );

    expect(inconsistentRequests).toEqual([]);
  });

  it('sells no spot twice', () => {
    const soldSpots = context.history
      .listAcknowledgedRequests('spot_purchase')
      .flatMap(({ listingId, spotNumbers }) => spotNumbers.map(number => `${listingId} ${number}`));

    expect(findDuplicates(soldSpots)).toEqual([]);
  });

  it('answers no request with 500 or another unexpected status', () => {
    expect(context.history.unexpectedResponses).toEqual([]);
  });
});

describe('listings', () => {
  it('gets exactly one provider result for each filled listing', async () => {
    expectSameItems(
      context.randomOrg.results.map(result => result.listingId),
      await queryLines('select id from listings where sold_count = spot_count'),
    );
  });

  it("stores each provider result as its listing's one draw", async () => {
    expectSameItems(
      await queryLines('select listing_id, ticket_id, random_value from draws'),
      context.randomOrg.results.map(
        ({ listingId, ticketId, output }) => `${listingId} ${ticketId} ${output.random.data[0]}`,
      ),
    );
  });

  it('creates one order for each draw, for the buyer of the drawn spot', async () => {
    expectSameItems(
      await queryLines("select listing_id, buyer_id from orders where source = 'draw'"),
      await queryLines(
        'select listing_id, user_id from draws join spots using (listing_id) where number = random_value',
      ),
    );
  });

  it('refunds in full exactly the payments of closed listings and cancelled orders', async () => {
    const refundablePayments = await queryLines(`
      select wallet_txns.id, user_id, -amount_cents
      from wallet_txns left join orders using (listing_id) join listings on listings.id = listing_id
      where (type = 'spot_purchase' and state in ('ended_unfilled', 'sold_bin', 'cancelled'))
        or (type in ('spot_purchase', 'bin_purchase') and orders.status = 'cancelled')`);

    expectSameItems(
      await queryLines(
        "select ref_id, user_id, amount_cents from wallet_txns where type = 'refund'",
      ),
      refundablePayments,
    );
  });

  it('closes every listing that is past its end', async () => {
    expect(
      await queryLines("select id from listings where state = 'live' and ends_at <= now()"),
    ).toEqual([]);
  });
});

describe('PayPal', () => {
  it('credits exactly the amounts that PayPal captured', async () => {
    const captures = [...context.paypal.orders.ordersByTopupId.values()]
      .filter(order => order.status === 'COMPLETED' && order.capture.status !== 'DECLINED')
      .map(({ topupId, amount }) => `${topupId} ${amount.currency_code} ${amount.value}`);

    expectSameItems(await listCompletedAmounts('topup'), captures);
  });

  it('debits exactly the amounts that PayPal reversed', async () => {
    const reversals = [...context.history.reversalsByTopupId.values()].map(
      ({ id, amount }) => `${id} ${amount.currency_code} ${amount.value}`,
    );

    expectSameItems(await listCompletedAmounts('reversal'), reversals);
  });

  it('completes exactly the payouts that PayPal paid', async () => {
    const paidItems = [...context.paypal.payouts.batchesByPayoutId.values()]
      .filter(batch => batch.itemStatus === 'SUCCESS')
      .map(({ payoutId, item }) => `${payoutId} ${item.amount.currency} ${item.amount.value}`);

    expectSameItems(await listCompletedAmounts('payout'), paidItems);
  });

  // An unanswered capture for a closed wallet is not repeated, so it waits for an operator.
  it('leaves no top-up of an open wallet pending', async () => {
    const pendingTopupIds = await queryLines(`
      select id from wallet_txns join wallets using (user_id)
      where type = 'topup' and status = 'pending' and closed_at is null`);

    expect(pendingTopupIds).toEqual([]);
  });

  it('leaves no released payout pending', async () => {
    expect(await queryLines("select id from payouts where stage = 'sending'")).toEqual([]);
  });
});

describe('database', () => {
  it('reports no deadlock', async () => {
    expect(
      await queryLines('select deadlocks from pg_stat_database where datname = current_database()'),
    ).toEqual(['0']);
  });

  it('passes the ledger audit', async () => {
    expect(await auditLedger(context.db)).toEqual([]);
  });
});

describe('coverage', () => {
  it(`completes at least ${FAULTS_OPERATION_COUNT} money operations`, () => {
    expect(context.history.moneyOperationCount).toBeGreaterThanOrEqual(FAULTS_OPERATION_COUNT);
  });

  it.each(FAULT_KINDS)('injects the fault: %s', kind => {
    expect(context.history.faultCounts[kind]).toBeGreaterThan(0);
  });

  it('makes PayPal answer a payout request that it had already performed', () => {
    const performedRequestIds = context.paypal.exchanges
      .filter(({ operation, reply }) => operation === 'createPayout' && reply.status !== 503)
      .map(exchange => exchange.requestId);

    expect(findDuplicates(performedRequestIds)).not.toEqual([]);
  });

  it.each(OUTCOME_KINDS)('produces the outcome: %s', kind => {
    expect(outcomeCounts[kind]).toBeGreaterThan(0);
  });
});
