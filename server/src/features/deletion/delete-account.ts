import { runTransaction } from '../../db/database.js';
import { signupBlocks } from '../../db/schema/accounts.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { formatCount } from '../../utils/format.js';
import { getUser } from '../accounts/get-user.js';
import { computeKeyedHash } from '../accounts/keyed-hash.js';
import { closeListing } from '../closing/close-listing.js';
import { closeWallet } from '../payouts/close-wallet.js';
import { erasePersonalData } from './erase-personal-data.js';
import { getDeletionPreview } from './get-deletion-preview.js';
import { lockAccount } from './lock-account.js';
import type { DeletionPreview } from './schemas.js';

const listFormat = new Intl.ListFormat('en-US');

export function deleteAccount({ db, clock, config }: Dependencies, userId: string): Promise<void> {
  return runTransaction(db, async tx => {
    const openListings = await lockAccount(tx, userId);
    const now = clock.getCurrentTime();
    const preview = await getDeletionPreview(tx, userId, now);
    if (!preview.canDelete) {
      throw new ApiError(409, 'deletion_blocked', describeBlockers(preview));
    }

    for (const listing of openListings.filter(({ state }) => state === 'live')) {
      await closeListing(tx, listing, { state: 'cancelled', now });
    }
    const { email } = await getUser(tx, userId);
    await closeWallet(tx, { userId, accountEmail: email, now });

    const emailHash = computeKeyedHash(config, email);
    if (preview.blocksSignup) {
      await tx.insert(signupBlocks).values({ userId, emailHash });
    }
    await erasePersonalData(tx, { userId, emailHash, now });
  });
}

function describeBlockers(preview: DeletionPreview): string {
  const blockers = [
    { count: preview.activeSpotCount, noun: 'active spot' },
    { count: preview.openOrderCount, noun: 'open order' },
    { count: preview.filledListingCount, noun: 'full listing' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun));
  return `You can't delete your account while you have ${listFormat.format(blockers)}.`;
}
