export const TEST_PASSWORD = 'spotlot-test';

export const TEST_LOGINS = {
  buyer: { email: 'buyer@spotlot.example', description: 'buyer in the US' },
  seller: { email: 'seller@spotlot.example', description: 'seller in the US' },
  reviewer: { email: 'reviewer@spotlot.example', description: 'reviewer' },
};

export function formatTestLogins(): string {
  const lines = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(28)}${description}`,
  );
  return [`Test logins (password ${TEST_PASSWORD}):`, ...lines].join('\n');
}
