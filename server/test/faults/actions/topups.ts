import { selectRandomRow, type Context, type Member } from '../context.js';
import { sendOrLoseWebhook, sendWebhook } from '../provider-faults.js';
import { sendIdempotentRequest, sendRequest } from '../requests.js';

/** The payer usually approves, and their return or cancellation then races the webhook. */
export async function addFunds(
  context: Context,
  member: Member = context.random.selectItem(context.activeMembers),
): Promise<void> {
  const { paypal, history, random } = context;
  const { status, body: topup } = await sendIdempotentRequest(context, {
    type: 'topup',
    route: 'POST /wallet/topups',
    member,
    body: { amount: random.generateInteger(1_000, 6_000), method: 'card' },
  });
  const isAbandoned = random.generateBoolean(0.05);
  if (status !== 200 || isAbandoned) {
    return;
  }

  const captureStatus = random.generateBoolean(0.1) ? 'DECLINED' : 'COMPLETED';
  const order = paypal.orders.approveOrder(topup.id, { status: captureStatus });
  const pageName = random.generateBoolean(0.1) ? 'cancel' : 'return';
  const isPageVisited = random.generateBoolean(0.9);
  await Promise.all([
    sendOrLoseWebhook(context, 'CHECKOUT.ORDER.APPROVED', { id: order.id }),
    isPageVisited &&
      sendRequest(context, { route: `GET /payments/topups/${topup.id}/${pageName}` }),
  ]);

  const response = await sendRequest(context, { route: `GET /wallet/topups/${topup.id}`, member });
  if (response.body.status === 'done') {
    history.recordMoneyOperation(response);
  }
}

/** A refund or chargeback of all or part of a recent top-up. */
export async function reverseTopup(context: Context): Promise<void> {
  const { paypal, history, random } = context;
  const topup = await selectRandomRow(
    context,
    "select id from wallet_txns where type = 'topup' and status = 'done' order by sequence desc limit 20",
  );
  if (!topup || history.reversalsByTopupId.has(topup.id)) {
    return;
  }

  const value = random.selectItem(['3.33', paypal.orders.findOrder(topup.id).amount.value]);
  const [eventType, reversal] = random.generateBoolean(0.5)
    ? ['PAYMENT.CAPTURE.REFUNDED', paypal.orders.refundCapture(topup.id, value)]
    : ['PAYMENT.CAPTURE.REVERSED', paypal.orders.reverseCapture(topup.id, value)];
  history.reversalsByTopupId.set(topup.id, reversal);
  history.recordMoneyOperation(await sendWebhook(context, eventType, reversal));
}
