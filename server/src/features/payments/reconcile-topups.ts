import { topups } from '../../db/schema/payments.js';
import type { Dependencies } from '../../dependencies.js';
import { processDueRows } from '../../jobs/process-due-rows.js';
import { MINUTE_MS } from '../../utils/time.js';
import { settleTopup } from './settle-topup.js';

export function reconcileTopups(dependencies: Dependencies): Promise<number> {
  return processDueRows(dependencies, {
    dueAtColumn: topups.reconcileDueAt,
    retryDelayMs: MINUTE_MS,
    processRow: topupId => settleTopup(dependencies, topupId),
  });
}
