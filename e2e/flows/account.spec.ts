import { getControl, getField, getText } from '../support/app';
import { PASSWORD } from '../support/marketplace';
import { fillSignUpForm } from '../support/signUp';
import { expect, test } from '../support/test';

const NEW_PASSWORD = 'new-password';

const signIn = (marketplace, email: string, password = PASSWORD) =>
  marketplace.sendRequest(null, 'POST /auth/login', { email, password });

const requestTopup = (marketplace, member, amount: number) =>
  marketplace.sendRequest(member, 'POST /wallet/topups', { amount, method: 'card' });

async function openProfileRow(page, name: string | RegExp) {
  await getControl(page, 'Profile', 'tab').click();
  await getControl(page, name).click();
}

test('acceptance check 1: an under-age sign-up is blocked', async ({
  page,
  marketplace,
  launchAs,
}) => {
  await launchAs();
  await getControl(page, 'Create an account').click();

  await fillSignUpForm(page, {
    email: 'teen@example.com',
    dobDigits: `0101${new Date().getFullYear() - 17}`,
  });
  await getControl(page, 'Create account').click();

  await expect(getText(page, 'Must be 18+ and live in Canada or the US.')).toBeVisible();
  await expect(signIn(marketplace, 'teen@example.com')).rejects.toThrow('invalid_credentials');
});

test('an adult signs up and reaches Home', async ({ page, marketplace, launchAs }) => {
  await launchAs();
  await getControl(page, 'Create an account').click();

  await fillSignUpForm(page, {
    email: 'maya@example.com',
    dobDigits: '04181994',
    country: 'Canada',
  });
  await getControl(page, 'Create account').click();

  await expect(getControl(page, 'Home', 'tab')).toBeVisible();
  const { user } = await signIn(marketplace, 'maya@example.com');
  expect(user).toMatchObject({ dob: '1994-04-18', currency: 'CAD' });
});

test('signing out revokes the session', async ({ page, marketplace, launchAs }) => {
  const member = await marketplace.createMember();
  await launchAs(member);

  await openProfileRow(page, 'Sign out');
  await getControl(page, 'Yes, sign out').click();

  await expect(getControl(page, 'Sign in')).toBeVisible();
  await expect(marketplace.sendRequest(member, 'GET /me')).rejects.toThrow('unauthenticated');
});

test('a mailed code resets a forgotten password', async ({ page, marketplace, launchAs }) => {
  const { user } = await marketplace.createMember();
  await launchAs();
  await getField(page, 'Email').fill(user.email);

  await getControl(page, 'Forgot password?').click();
  await getControl(page, 'Send code').click();
  await getField(page, '6-digit code').waitFor();
  const { items: messages } = await marketplace.sendRequest(null, 'GET /dev/mail');
  await getField(page, '6-digit code').fill(/\d{6}/.exec(messages[0].text)[0]);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getControl(page, 'Save and sign in').click();

  await expect(getControl(page, 'Home', 'tab')).toBeVisible();
  await expect(signIn(marketplace, user.email)).rejects.toThrow('invalid_credentials');
});

test('a member changes their password', async ({ page, marketplace, launchAs }) => {
  const member = await marketplace.createMember();
  await launchAs(member);

  await openProfileRow(page, 'Change password');
  await getField(page, 'Current password').fill(PASSWORD);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getControl(page, 'Save password').click();

  await expect(getText(page, 'Password changed')).toBeVisible();
  await expect(signIn(marketplace, member.user.email, NEW_PASSWORD)).resolves.toHaveProperty(
    'token',
  );
});

test('a top-up limit refuses a larger top-up', async ({ page, marketplace, launchAs }) => {
  const member = await marketplace.createMember({ balanceCents: 3_000 });
  await launchAs(member);

  await openProfileRow(page, /^Spending limits/);
  await getControl(page, 'Set a limit').click();
  await getField(page, '30-day limit').fill('50');
  await getControl(page, 'Set limit to $50.00').click();

  await expect(getText(page, '$20.00 left of your $50.00 limit')).toBeVisible();
  await expect(requestTopup(marketplace, member, 2_500)).rejects.toThrow('topup_limit_exceeded');
});

test('a break pauses top-ups', async ({ page, marketplace, launchAs }) => {
  const member = await marketplace.createMember();
  await launchAs(member);

  await openProfileRow(page, /^Spending limits/);
  await getControl(page, '30 days', 'radio').click();
  await getControl(page, 'Start a break').click();
  await getControl(page, 'Pause for 30 days').click();

  await expect(getText(page, "You're taking a break")).toBeVisible();
  await expect(requestTopup(marketplace, member, 1_000)).rejects.toThrow('self_excluded');
});

test("deleting a seller's account refunds their buyer", async ({ page, marketplace, launchAs }) => {
  const listing = await marketplace.createLiveListing();
  const buyer = await marketplace.createMember({ balanceCents: 2_000 });
  await marketplace.buySpots(buyer, listing, [1, 2]);
  await launchAs(listing.seller);

  await openProfileRow(page, /^Request data deletion/);
  await expect(getText(page, 'Cancels 1 live listing')).toBeVisible();
  await getControl(page, 'Delete my account').click();
  await getControl(page, 'Delete forever').click();

  await expect(getControl(page, 'Sign in')).toBeVisible();
  expect((await marketplace.sendRequest(buyer, 'GET /wallet')).balanceCents).toBe(2_000);
});
