import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { toPublicUser } from '../accounts/get-user.js';
import { isSelfExcluded } from '../accounts/restrictions.js';
import { getSellerHistory } from '../orders/seller-history.js';
import { getWallet } from '../wallet/get-wallet.js';
import { findMember } from './find-member.js';
import { countLiveListings } from './member-listings.js';
import type { Member } from './schemas.js';

export async function getMember(
  dependencies: Dependencies,
  reviewer: SessionUser,
  memberId: string,
): Promise<Member> {
  const { db, clock } = dependencies;
  const member = await findMember(db, memberId);
  const { country, isReviewer, suspensionReason, selfExcludedUntil } = member;
  return {
    ...toPublicUser(member),
    ...(await getSellerHistory(db, memberId)),
    wallet: await getWallet(db, memberId),
    liveListingCount: await countLiveListings(dependencies, member),
    country,
    isReviewer,
    suspensionReason,
    selfExcludedUntil: isSelfExcluded(member, clock.getCurrentTime()) ? selfExcludedUntil : null,
    canSuspend: suspensionReason === null && member.deletedAt === null && memberId !== reviewer.id,
    canReinstate: suspensionReason !== null,
  };
}
