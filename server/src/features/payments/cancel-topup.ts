import type { Dependencies } from '../../dependencies.js';
import { failUnapprovedTopup } from './fail-topup.js';
import { findTopup, type TopupRecord } from './find-topup.js';
import { trySettleTopup } from './settle-topup.js';

/** Fails a top-up that the member left without paying. An approved payment is captured instead. */
export async function cancelTopup(
  dependencies: Dependencies,
  topup: TopupRecord,
): Promise<TopupRecord> {
  await trySettleTopup(dependencies, topup);
  await failUnapprovedTopup(dependencies.db, topup, 'cancelled');
  return findTopup(dependencies.db, topup.id);
}
