import { getControl, getField, getText, openScreen } from '../support/app';
import { APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER, PASSWORD } from '../support/marketplace';
import { expect, test } from '../support/test';

/** Starts a 50.00 top-up from Home and returns the provider's page. */
async function openPaymentPage(page) {
  await getControl(page, 'Wallet, $0.00').click();
  await getControl(page, 'Add funds').click();
  await getField(page, 'Amount').fill('50');
  await getControl(page, 'Add $50.00').click();
  return page.frameLocator('iframe');
}

async function payByCard(page, cardNumber: string) {
  const paymentPage = await openPaymentPage(page);
  await paymentPage.getByLabel('Card number').fill(cardNumber);
  await paymentPage.getByRole('button', { name: 'Pay $50.00' }).click();
}

/** Returns a seller with 52.20 of released earnings. */
async function createPaidSeller(marketplace) {
  const { id, seller } = await marketplace.createLiveListing({
    category: 'tickets',
    shippingRegion: 'digital',
  });
  const buyer = await marketplace.createMember({ balanceCents: 6_000 });
  const order = await marketplace.sendRequest(buyer, `POST /listings/${id}/bin`);
  await marketplace.sendRequest(buyer, `PUT /orders/${order.id}/address`, {
    deliveryEmail: 'buyer@example.com',
  });
  await marketplace.sendRequest(seller, `POST /orders/${order.id}/ship`, {
    carrier: 'digital',
    trackingNo: 'Transfer 4471',
  });
  await marketplace.sendRequest(buyer, `POST /orders/${order.id}/deliver`);
  return seller;
}

test('acceptance check 5: a top-up credits the wallet', async ({ page, marketplace, launchAs }) => {
  await launchAs(await marketplace.createMember());

  await payByCard(page, APPROVED_CARD_NUMBER);
  await expect(getText(page, 'Funds added')).toBeVisible();
  await getControl(page, 'Done').click();

  await expect(getText(page, '+$50.00')).toHaveCount(1);
  await expect(getText(page, '$50.00')).toBeVisible();
});

test('acceptance check 6: a refused card changes nothing', async ({
  page,
  marketplace,
  launchAs,
}) => {
  await launchAs(await marketplace.createMember());

  await payByCard(page, DECLINED_CARD_NUMBER);

  await expect(getText(page, 'Your card was declined.')).toBeVisible();
  await expect(getText(page, '$0.00')).toBeVisible();
});

test("cancelling on the provider's page changes nothing", async ({
  page,
  marketplace,
  launchAs,
}) => {
  await launchAs(await marketplace.createMember());
  const paymentPage = await openPaymentPage(page);

  await paymentPage.getByRole('link', { name: 'Cancel and return to Spotlot' }).click();

  await expect(getText(page, 'Payment cancelled')).toBeVisible();
  await expect(getText(page, '$0.00')).toBeVisible();
});

test('a first withdrawal is paid once a reviewer releases it', async ({
  page,
  marketplace,
  launchAs,
}) => {
  const seller = await createPaidSeller(marketplace);
  await launchAs(seller);
  await getControl(page, 'Wallet, $52.20').click();
  await getControl(page, 'Withdraw').click();
  await getControl(page, 'Add your PayPal email').click();
  await getField(page, 'PayPal email').fill('payee@example.com');
  await getField(page, 'Spotlot password').fill(PASSWORD);
  await getControl(page, 'Save payout method').click();
  await getControl(page, 'Maximum $52.20', 'radio').click();
  await getControl(page, 'Withdraw $52.20').click();
  await expect(getText(page, 'Withdrawal in review')).toBeVisible();

  await launchAs(await marketplace.getReviewer());
  await openScreen(page, 'PayoutQueue');
  await getControl(page, 'Release').click();
  await getControl(page, 'Release payout').click();
  await expect(getText(page, 'No payouts to review')).toBeVisible();

  await launchAs(seller);
  await getControl(page, 'Wallet, $0.00').click();
  await expect(getText(page, 'Paid to PayPal')).toBeVisible();
});
