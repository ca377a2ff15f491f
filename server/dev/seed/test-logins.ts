import { SAMPLE_MEMBERS, type Handle } from './sample-members.js';

export const TEST_PASSWORD = 'spotlot-test';

const TEST_LOGINS: [Handle, string][] = [
  ['courtside', 'buyer in the US, with funds, spots and orders'],
  ['cardvault', 'seller in the US, with earnings and orders to ship'],
  ['blueline', 'buyer in Canada'],
  ['spotlot_staff', 'reviewer'],
];

export function getEmail(handle: Handle): string {
  return `${SAMPLE_MEMBERS[handle].login ?? handle}@spotlot.example`;
}

export function formatTestLogins(): string {
  const lines = TEST_LOGINS.map(
    ([handle, description]) => `  ${getEmail(handle).padEnd(28)}${description}`,
  );
  return [`Test logins (password ${TEST_PASSWORD}):`, ...lines].join('\n');
}
