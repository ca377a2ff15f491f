import { auditLedger } from '../features/wallet/audit-ledger.js';
import { runCommand } from './run-command.js';

await runCommand(async db => {
  const discrepancies = await auditLedger(db);
  if (discrepancies.length > 0) {
    throw new Error(`The ledger has discrepancies:\n${discrepancies.join('\n')}`);
  }
  return 'The ledger balances.';
});
