import { getControl, getField } from '../support/app';
import { PASSWORD } from '../support/marketplace';
import { expect, test } from '../support/test';

test('the session survives a restart', async ({ page, marketplace, launchAs }) => {
  const { user } = await marketplace.createMember();
  await launchAs();
  await getField(page, 'Email').fill(user.email);
  await getField(page, 'Password').fill(PASSWORD);
  await getControl(page, 'Sign in').click();
  await page.waitForFunction(
    email => localStorage.getItem('persist:session').includes(email),
    user.email,
  );

  await page.reload();

  await expect(getControl(page, 'Home', 'tab')).toBeVisible();
});

test('a revoked session returns to Sign-in', async ({ page, marketplace, launchAs }) => {
  const member = await marketplace.createMember();
  await marketplace.sendRequest(member, 'POST /auth/logout');

  await launchAs(member);

  await expect(getControl(page, 'Sign in')).toBeVisible();
});
