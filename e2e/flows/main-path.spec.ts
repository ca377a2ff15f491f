import type { Page } from '@playwright/test';
import { getControl, getField, getText } from '../support/app';
import { APPROVED_CARD_NUMBER, createRange, PASSWORD } from '../support/marketplace';
import { choosePhotos } from '../support/selling';
import { fillSignUpForm } from '../support/signUp';
import { expect, test } from '../support/test';

const TITLE = '2019 Rookie Foil #27';
const SELLER_EMAIL = 'seller@example.com';

async function signUp(page: Page, email: string) {
  await getControl(page, 'Create an account').click();
  await fillSignUpForm(page, { email });
  await getControl(page, 'Create account').click();
}

async function signIn(page: Page, email: string) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getControl(page, 'Sign in').click();
}

async function signOut(page: Page) {
  await getControl(page, 'Profile', 'tab').click();
  await getControl(page, 'Sign out').click();
  await getControl(page, 'Yes, sign out').click();
}

test('newcomers take an item from listing to certificate using only the screens', async ({
  page,
  marketplace,
  launchAs,
}) => {
  // No screen grants the reviewer flag, so this is the only state prepared outside the app.
  const reviewer = await marketplace.getReviewer();
  await launchAs();

  await test.step('a seller signs up and lists an item with a photo', async () => {
    await signUp(page, SELLER_EMAIL);
    await getControl(page, 'Sell an item').click();
    await choosePhotos(page);
    await expect(getControl(page, 'Photo 1, uploaded', 'radio')).toBeVisible();
    await getControl(page, 'Continue').click();
    await getField(page, 'Title').fill(TITLE);
    await getControl(page, 'Sports cards', 'radio').click();
    await getControl(page, 'Graded', 'radio').click();
    await getControl(page, 'Continue').click();
    await getField(page, 'Total price').fill('50');
    await getField(page, 'Spots').fill('10');
    await getField(page, 'Buy It Now price').fill('60');
    await getControl(page, 'Review listing').click();
    await getControl(page, 'Submit for review').click();
    await getControl(page, 'View My Listings').click();
    await expect(getText(page, 'Pending review')).toBeVisible();
    await signOut(page);
  });

  await test.step('a reviewer approves the listing', async () => {
    await signIn(page, reviewer.user.email);
    await getControl(page, 'Profile', 'tab').click();
    await getControl(page, /^Staff tools/).click();
    await getControl(page, /^Review queue/).click();
    await getText(page, TITLE).click();
    await getControl(page, 'Approve').click();
    await expect(getText(page, 'All caught up')).toBeVisible();
    await getControl(page, 'Back').click();
    await expect(getText(page, 'All clear')).toBeVisible();
    await getControl(page, 'Back').click();
    await signOut(page);
  });

  await test.step('a buyer signs up and adds funds', async () => {
    await signUp(page, 'buyer@example.com');
    await getControl(page, 'Wallet, $0.00').click();
    await getControl(page, 'Add funds').click();
    await getField(page, 'Amount').fill('50');
    await getControl(page, 'Add $50.00').click();
    const paymentPage = page.frameLocator('iframe');
    await paymentPage.getByLabel('Card number').fill(APPROVED_CARD_NUMBER);
    await paymentPage.getByRole('button', { name: 'Pay $50.00' }).click();
    await getControl(page, 'Done').click();
    await getControl(page, 'Back').click();
    await expect(getControl(page, 'Wallet, $50.00')).toBeVisible();
  });

  await test.step('the buyer buys every spot and wins', async () => {
    await getText(page, TITLE).first().click();
    await getControl(page, 'Pick spots').click();
    for (const spotNumber of createRange(1, 10)) {
      await getControl(page, `Spot ${spotNumber}, free`).click();
    }
    await getControl(page, 'Continue').click();
    await getControl(page, 'Confirm and pay $50.00').click();
    await expect(getText(page, 'You won!')).toBeVisible();
  });

  await test.step('the certificate names the buyer', async () => {
    await getControl(page, 'View certificate').click();
    await expect(getText(page, /^@\w+ \(you\)$/)).toBeVisible();
    await getControl(page, 'Back').click();
  });

  await test.step('the buyer finds the order in Activity', async () => {
    await getControl(page, 'Close').click();
    await getControl(page, 'Back').click();
    await getControl(page, 'Activity, 1 to check', 'tab').click();
    await getControl(page, 'Orders, 1 to check', 'tab').click();
    await expect(getText(page, TITLE)).toBeVisible();
    await expect(getText(page, /^Won with spot \d+$/)).toBeVisible();
    await signOut(page);
  });

  await test.step('the seller sees pending earnings', async () => {
    await signIn(page, SELLER_EMAIL);
    await getControl(page, 'Wallet, $0.00').click();
    await expect(getText(page, 'Pending earnings').locator('..')).toContainText('$43.50');
  });
});
