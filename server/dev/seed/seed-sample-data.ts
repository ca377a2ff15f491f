import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { grantReviewer } from '../../src/features/accounts/grant-reviewer.js';
import { signUp } from '../../src/features/accounts/sign-up.js';
import { createDraft } from '../../src/features/listings/save-draft.js';
import { submitListing } from '../../src/features/listings/submit-listing.js';
import { storePhoto } from '../../src/features/media/store-photo.js';
import { createTopup } from '../../src/features/payments/create-topup.js';
import { settleTopup } from '../../src/features/payments/settle-topup.js';
import { approveListing } from '../../src/features/review/decide-listing.js';
import { holdSpots } from '../../src/features/spots/hold-spots.js';
import { purchaseSpots } from '../../src/features/spots/purchase-spots.js';
import { authenticateToken, type SessionUser } from '../../src/http/authentication.js';
import type { DevelopmentDependencies } from '../dependencies.js';
import { TEST_LOGINS, TEST_PASSWORD } from './test-logins.js';

const PHOTO_DIRECTORY = path.join(import.meta.dirname, 'photos');

export async function seedSampleData(dependencies: DevelopmentDependencies): Promise<void> {
  const buyer = await createMember(dependencies, TEST_LOGINS.buyer.email);
  const seller = await createMember(dependencies, TEST_LOGINS.seller.email);
  const reviewer = await createMember(dependencies, TEST_LOGINS.reviewer.email);
  await grantReviewer(dependencies.db, TEST_LOGINS.reviewer.email);

  const topup = await createTopup(dependencies, { user: buyer, amount: 200_000, method: 'card' });
  dependencies.paymentProvider.approveOrder(topup.id);
  await settleTopup(dependencies, topup.id);

  for (const [index, fileName] of (await readdir(PHOTO_DIRECTORY)).entries()) {
    const photo = await readFile(path.join(PHOTO_DIRECTORY, fileName));
    const { id: listingId, revision } = await createDraft(dependencies, seller, {
      title: path.parse(fileName).name.replaceAll('-', ' '),
      category: 'memorabilia',
      condition: 'New',
      description: 'Shipped with tracking.',
      photoUrls: [await storePhoto(dependencies, seller.id, photo)],
      totalPriceCents: 25_000,
      spotCount: 50,
      binPriceCents: 28_000,
      durationDays: index + 1,
      shippingRegion: 'domestic',
    });
    await submitListing(dependencies, seller, listingId);
    await approveListing(dependencies, { reviewer, listingId, revision, featured: index < 3 });
    const { activeHolds } = await holdSpots(dependencies, {
      buyer,
      listingId,
      randomSpotCount: 4 * index + 4,
    });
    await purchaseSpots(dependencies, {
      buyer,
      listingId,
      spotNumbers: activeHolds.map(hold => hold.number),
    });
  }
}

async function createMember(
  dependencies: DevelopmentDependencies,
  email: string,
): Promise<SessionUser> {
  const { token } = await signUp(dependencies, {
    email,
    password: TEST_PASSWORD,
    dob: '1990-01-01',
    country: 'US',
  });
  return authenticateToken(dependencies, token);
}
