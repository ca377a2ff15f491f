import { setTimeout } from 'node:timers/promises';
import { deleteActiveMember, deleteBuyer, deleteSeller } from './actions/deletions.js';
import {
  buyItNow,
  cancelAsReviewer,
  cancelAsSeller,
  expireListing,
  selectLiveListing,
  type LiveListing,
} from './actions/listings.js';
import { advanceOrder } from './actions/orders.js';
import { decidePayout, returnPayout, withdrawEarnings } from './actions/payouts.js';
import { buySpots } from './actions/spots.js';
import { addFunds, reverseTopup } from './actions/topups.js';
import type { Context } from './context.js';
import { expireLeases } from './due-work.js';
import { injectInstanceFault } from './instance-faults.js';
import { countOutcomes } from './outcomes.js';
import { SeededRandom } from './seeded-random.js';
import { FAULTS_OPERATION_COUNT, TRAFFIC_TIMEOUT_MS } from './settings.js';

const CLIENT_COUNT = 16;
const POLL_INTERVAL_MS = 500;

type Action = (context: Context) => Promise<void>;

const WEIGHTED_ACTIONS: [Action, number][] = [
  [createListingAction(buySpots), 130],
  [createListingAction(buyItNow), 3],
  [createListingAction(expireListing), 1],
  [createListingAction(cancelAsReviewer), 1],
  [createListingAction(cancelAsSeller), 1],
  [createListingAction(deleteBuyer), 1],
  [deleteSeller, 1],
  [deleteActiveMember, 2],
  [addFunds, 8],
  [reverseTopup, 2],
  [advanceOrder, 35],
  [withdrawEarnings, 10],
  [decidePayout, 5],
  [returnPayout, 1],
];

/**
 * Runs until FAULTS_OPERATION_COUNT is reached and every kind of fault and outcome has occurred,
 * so a short run does not depend on timing. Returns the counts of the outcomes at that moment.
 */
export async function runTraffic(context: Context): Promise<Record<string, number>> {
  const deadlineMs = Date.now() + TRAFFIC_TIMEOUT_MS;
  let outcomeCounts = {};
  let isFinished = false;

  async function checkProgress({ history }: Context): Promise<void> {
    await setTimeout(POLL_INTERVAL_MS);
    outcomeCounts = await countOutcomes(context);
    const counts = Object.values({ ...outcomeCounts, ...history.faultCounts });
    isFinished ||= history.moneyOperationCount >= FAULTS_OPERATION_COUNT && !counts.includes(0);
  }

  async function repeatAction(streamName: string, action: Action): Promise<void> {
    const ownContext = { ...context, random: new SeededRandom(streamName) };
    try {
      while (!isFinished && Date.now() < deadlineMs) {
        await action(ownContext);
      }
    } finally {
      isFinished = true;
    }
  }

  // Waits for every loop even after a failure, so that none starts an instance after the teardown.
  const loops = [
    repeatAction('progress', checkProgress),
    repeatAction('leases', () => setTimeout(POLL_INTERVAL_MS, context).then(expireLeases)),
    repeatAction('instances', injectInstanceFault),
    ...Array.from({ length: CLIENT_COUNT }, (_, index) =>
      repeatAction(`client ${index}`, runRandomAction),
    ),
  ];
  await Promise.allSettled(loops);
  await Promise.all(loops);
  return outcomeCounts;
}

function runRandomAction(context: Context): Promise<void> {
  return context.random.selectWeightedItem(WEIGHTED_ACTIONS)(context);
}

function createListingAction(
  action: (context: Context, listing: LiveListing) => Promise<void>,
): Action {
  return async context => {
    const listing = await selectLiveListing(context);
    if (listing) {
      await action(context, listing);
    }
  };
}
