import { queryRows, selectRandomRow, type Context } from '../context.js';
import { sendRequest } from '../requests.js';

interface OpenOrder {
  id: string;
  buyerId: string;
  sellerId: string;
  status: 'awaiting_shipment' | 'shipped';
  isDisputed: boolean;
}

/** Takes one step on one of the oldest open orders, where concurrent steps conflict. */
export async function advanceOrder(context: Context): Promise<void> {
  // An overdue order is usually left to the deadline job, which runs only every 10 seconds.
  const includesOverdueOrders = context.random.generateBoolean(0.05);
  const order: OpenOrder | undefined = await selectRandomRow(
    context,
    `select id, buyer_id as "buyerId", seller_id as "sellerId", status,
       exists (select from disputes where order_id = id and resolved_at is null) as "isDisputed"
     from orders where closed_at is null and ($1 or (deadline_due_at <= now()) is not true)
     order by sequence limit 5`,
    [includesOverdueOrders],
  );
  if (!order) {
    return;
  }
  const takeStep = context.random.selectWeightedItem([
    [order.status === 'shipped' ? deliverOrder : shipOrder, 6],
    order.isDisputed ? [decideDispute, 12] : [openDispute, 2],
    [expireDeadline, 2],
  ]);
  await takeStep(context, order);
}

async function shipOrder(context: Context, { id, buyerId, sellerId }: OpenOrder): Promise<void> {
  await sendRequest(context, {
    route: `PUT /orders/${id}/address`,
    member: context.membersById.get(buyerId),
    body: { deliveryEmail: 'delivery@example.com' },
  });
  await sendRequest(context, {
    route: `POST /orders/${id}/ship`,
    member: context.membersById.get(sellerId),
    body: { carrier: 'digital', trackingNo: 'Transfer 4471' },
  });
}

async function deliverOrder(context: Context, { id, buyerId }: OpenOrder): Promise<void> {
  const member = context.membersById.get(buyerId);
  const response = await sendRequest(context, { route: `POST /orders/${id}/deliver`, member });
  context.history.recordMoneyOperation(response);
}

async function openDispute(context: Context, { id, buyerId }: OpenOrder): Promise<void> {
  await sendRequest(context, {
    route: `POST /orders/${id}/dispute`,
    member: context.membersById.get(buyerId),
    body: { category: 'not_received', description: 'Nothing arrived.' },
  });
}

async function decideDispute(context: Context, { id, status }: OpenOrder): Promise<void> {
  const decision = context.random.selectItem(['dismiss', 'refund']);
  const response = await sendRequest(context, {
    route: `POST /staff/disputes/${id}/${decision}`,
    member: context.reviewer,
    body: { reason: 'Checked with the venue.', orderStatus: status },
  });
  if (decision === 'refund') {
    context.history.recordMoneyOperation(response);
  }
}

/** The deadline job then cancels an unshipped order, or releases the earnings of a shipped one. */
async function expireDeadline(context: Context, { id }: OpenOrder): Promise<void> {
  await queryRows(
    context,
    `update orders
     set created_at = created_at - interval '31 days',
       address_provided_at = address_provided_at - interval '15 days',
       shipped_at = shipped_at - interval '15 days',
       deadline_due_at = now()
     where id = $1 and deadline_due_at is not null`,
    [id],
  );
}
