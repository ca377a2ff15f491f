import { grantReviewer } from '../features/accounts/grant-reviewer.js';
import { runCommand } from './run-command.js';

await runCommand(async db => {
  const email = process.argv[2];
  if (!email) {
    throw new Error('Usage: npm run grant-reviewer -- EMAIL');
  }
  await grantReviewer(db, email);
  return `${email} is now a reviewer.`;
});
