import type { Context } from '../context.js';
import { sendOrLoseWebhook } from '../provider-faults.js';
import { sendIdempotentRequest, sendRequest } from '../requests.js';

const MIN_PAYOUT_CENTS = 100;

export async function withdrawEarnings(context: Context): Promise<void> {
  const { random, activeMembers, history } = context;
  const member = random.selectItem(activeMembers);
  const { status, body: wallet } = await sendRequest(context, { route: 'GET /wallet', member });
  if (status !== 200 || wallet.withdrawableCents < MIN_PAYOUT_CENTS) {
    return;
  }
  const response = await sendIdempotentRequest(context, {
    type: 'payout',
    route: 'POST /wallet/payouts',
    member,
    body: { amount: random.generateInteger(MIN_PAYOUT_CENTS, wallet.withdrawableCents) },
  });
  history.recordMoneyOperation(response);
}

export async function decidePayout(context: Context): Promise<void> {
  const { random, reviewer: member } = context;
  const queue = await sendRequest(context, { route: 'GET /staff/payouts', member });
  const payout = random.selectItem(queue.body.items);
  if (!payout) {
    return;
  }
  if (payout.canRelease && random.generateBoolean(0.8)) {
    await sendRequest(context, { route: `POST /staff/payouts/${payout.id}/release`, member });
  } else {
    const body = { reason: 'Confirm your PayPal email.' };
    await sendRequest(context, { route: `POST /staff/payouts/${payout.id}/reject`, member, body });
  }
}

/** PayPal returns one of the latest payouts, whether or not the server has seen it paid. */
export async function returnPayout(context: Context): Promise<void> {
  const { payouts } = context.paypal;
  const payoutId = context.random.selectItem([...payouts.batchesByPayoutId.keys()].slice(-2));
  if (payoutId) {
    const item = payouts.setItemStatus(payoutId, 'RETURNED');
    await sendOrLoseWebhook(context, 'PAYMENT.PAYOUTS-ITEM.RETURNED', item);
  }
}
