import { setTimeout } from 'node:timers/promises';
import type { Context, Member } from '../context.js';
import { sendRequest } from '../requests.js';
import { publishListing, type LiveListing } from './listings.js';
import { createMember } from './members.js';
import { buySpots } from './spots.js';
import { addFunds } from './topups.js';

const MAX_DELETION_DELAY_MS = 100;

/** A new member's deletion races their own purchase and top-up. */
export async function deleteBuyer(context: Context, listing: LiveListing): Promise<void> {
  const buyer = await createMember(context, context.membersById.get(listing.sellerId).country);
  await addFunds(context, buyer);
  await Promise.all([
    buySpots(context, listing, buyer),
    addFunds(context, buyer),
    requestDeletion(context, buyer),
  ]);
}

/** A new member's deletion races purchases on their listing. */
export async function deleteSeller(context: Context): Promise<void> {
  const seller = await createMember(context, context.random.selectItem(['CA', 'US']));
  const listing = await publishListing(context, seller);
  await buySpots(context, listing);
  await Promise.all([
    buySpots(context, listing),
    buySpots(context, listing),
    requestDeletion(context, seller),
  ]);
}

/** Usually refused, but only after it has locked the member's listings and their buyers' wallets. */
export async function deleteActiveMember(context: Context): Promise<void> {
  const { random, activeMembers } = context;
  const index = random.generateInteger(0, activeMembers.length - 1);
  const member = activeMembers[index];
  const { status } = await requestDeletion(context, member);
  if (status !== 409) {
    activeMembers[index] = await createMember(context, member.country);
  }
}

/** The delay varies which step of the concurrent requests the deletion meets. */
async function requestDeletion(context: Context, member: Member) {
  await setTimeout(context.random.generateInteger(0, MAX_DELETION_DELAY_MS));
  return sendRequest(context, { route: 'DELETE /me', member });
}
