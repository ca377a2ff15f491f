import { markAllNotificationsRead } from '../../src/features/notifications/mark-read.js';
import { releasePayout } from '../../src/features/payouts/decide-payout.js';
import { setPayoutMethod } from '../../src/features/payouts/set-payout-method.js';
import { withdrawEarnings } from '../../src/features/payouts/withdraw-earnings.js';
import type { SessionUser } from '../../src/http/authentication.js';
import { jobs } from '../../src/jobs.js';
import { createScheduler } from '../../src/jobs/scheduler.js';
import { DAY_MS, MINUTE_MS } from '../../src/utils/time.js';
import type { DevelopmentDependencies } from '../dependencies.js';
import { DECLINED_CARD_NUMBER, FAILING_PAYOUT_EMAIL } from '../stand-ins/fake-payment-provider.js';
import { SAMPLE_LISTINGS, type SampleListing, type StepName } from './sample-listings.js';
import { createSampleDraft, runListingStep } from './seed-listings.js';
import { addFunds, createMembers, type Members } from './seed-members.js';
import { getEmail, TEST_PASSWORD } from './test-logins.js';

const ACCOUNT_AGE_MS = 200 * DAY_MS;

/** The time since the previous step. Other steps follow after a minute. */
const STEP_DELAYS_MS: Partial<Record<StepName, number>> = {
  cancel: DAY_MS,
  buyItNow: DAY_MS,
  ship: DAY_MS,
  dispute: 3 * DAY_MS,
  deliver: 3 * DAY_MS,
};

interface SeedEvent {
  ageMs: number;
  run: () => Promise<unknown>;
}

/** Replays a month of activity through the real operations and jobs, by moving the clock. */
export async function seedSampleData(dependencies: DevelopmentDependencies): Promise<void> {
  const { clock } = dependencies;
  const scheduler = createScheduler(dependencies, jobs);
  clock.offsetMs = -ACCOUNT_AGE_MS;
  const members = await createMembers(dependencies);
  const events = [
    ...SAMPLE_LISTINGS.flatMap(sample => listListingEvents(dependencies, members, sample)),
    ...listMemberEvents(dependencies, members),
  ];

  for (const event of events.sort((first, second) => second.ageMs - first.ageMs)) {
    clock.offsetMs = -event.ageMs;
    await scheduler.runDueJobs();
    await event.run();
  }
  clock.offsetMs = 0;
  await scheduler.runDueJobs();
}

function listListingEvents(
  dependencies: DevelopmentDependencies,
  members: Members,
  sample: SampleListing,
): SeedEvent[] {
  let listingId: string;
  let ageMs = sample.ageDays * DAY_MS;
  const saveDraft = async (): Promise<void> => {
    listingId = (await createSampleDraft(dependencies, members[sample.sellerHandle], sample)).id;
  };

  const events: SeedEvent[] = [{ ageMs, run: saveDraft }];
  for (const stepName of sample.stepNames) {
    ageMs -= STEP_DELAYS_MS[stepName] ?? MINUTE_MS;
    events.push({
      ageMs,
      run: () => runListingStep(dependencies, stepName, { sample, members, listingId }),
    });
  }
  return events;
}

function listMemberEvents(dependencies: DevelopmentDependencies, members: Members): SeedEvent[] {
  async function requestPayout(user: SessionUser, email: string): Promise<string> {
    await setPayoutMethod(dependencies, user.id, { email, password: TEST_PASSWORD });
    return (await withdrawEarnings(dependencies, { user, amountCents: 20_000 })).id;
  }

  async function sendPayout(user: SessionUser, email: string): Promise<void> {
    const payoutId = await requestPayout(user, email);
    await releasePayout(dependencies, { reviewerId: members.spotlot_staff.id, payoutId });
  }

  const { courtside, cardvault, blueline } = members;
  return [
    { ageMs: 19 * DAY_MS, run: () => sendPayout(cardvault, FAILING_PAYOUT_EMAIL) },
    { ageMs: 15 * DAY_MS, run: () => sendPayout(cardvault, getEmail('cardvault')) },
    { ageMs: DAY_MS, run: () => requestPayout(members.harbor_relics, getEmail('harbor_relics')) },
    {
      ageMs: 32 * MINUTE_MS,
      run: () => addFunds(dependencies, courtside, 10_000, DECLINED_CARD_NUMBER),
    },
    ...[courtside, blueline].map(user => ({
      ageMs: 30 * MINUTE_MS,
      run: () => addFunds(dependencies, user, 10_000),
    })),
    ...[courtside, cardvault, blueline].map(user => ({
      ageMs: 2.5 * DAY_MS,
      run: () => markAllNotificationsRead(dependencies.db, user.id),
    })),
  ];
}
