import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { orders } from '../../db/schema/orders.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { ApiError, InvalidInputError } from '../../http/errors.js';
import { changeOrder } from './change-order.js';
import { getOrder } from './get-order.js';
import { notifyParties } from './notify-parties.js';
import type { OrderRecord } from './order-records.js';
import { assertTransition, transitionOrder } from './order-states.js';
import { assertParty } from './permissions.js';
import type { Order, ShipmentInput } from './schemas.js';
import { getAddressNoun, isDigital } from './shipping-region.js';
import { normalizeTrackingNumber } from './tracking.js';

interface ShipOrderInput extends ShipmentInput {
  seller: SessionUser;
  orderId: string;
}

/** Marks the order shipped, or corrects the carrier and tracking number of a shipped order. */
export async function shipOrder(
  dependencies: Dependencies,
  { seller, orderId, ...input }: ShipOrderInput,
): Promise<Order> {
  await changeOrder(dependencies, orderId, async (tx, record, now) => {
    assertParty(record.order, seller, 'seller');
    const shipment = isDigital(record.listing)
      ? parseDigitalShipment(input)
      : parsePhysicalShipment(input);
    if (record.order.status === 'shipped') {
      await correctShipment(tx, record, shipment, now);
    } else {
      await markShipped(tx, record, shipment, now);
    }
  });
  return getOrder(dependencies, seller, orderId);
}

async function markShipped(
  tx: Transaction,
  { order, listing }: OrderRecord,
  shipment: ShipmentInput,
  now: Date,
): Promise<void> {
  assertTransition(order, 'shipped');
  if (order.addressProvidedAt === null) {
    throw new ApiError(
      409,
      'address_required',
      `The buyer hasn't added a ${getAddressNoun(listing)} yet.`,
    );
  }
  await transitionOrder(tx, order, { ...shipment, status: 'shipped', shippedAt: now });

  const buyerBody = isDigital(listing)
    ? `"${listing.title}" was sent to your delivery email.`
    : `"${listing.title}" has shipped and is on its way to you.`;
  await notifyParties(tx, order, { kind: 'order_shipped', buyerBody, now });
}

async function correctShipment(
  tx: Transaction,
  { order, listing }: OrderRecord,
  { carrier, trackingNo }: ShipmentInput,
  now: Date,
): Promise<void> {
  if (carrier === order.carrier && trackingNo === order.trackingNo) {
    return;
  }
  await tx.update(orders).set({ carrier, trackingNo }).where(eq(orders.id, order.id));

  const subject = isDigital(listing) ? 'transfer reference' : 'tracking details';
  const buyerBody = `The seller corrected the ${subject} for "${listing.title}".`;
  await notifyParties(tx, order, { kind: 'order_shipped', buyerBody, now });
}

function parseDigitalShipment({ carrier, trackingNo }: ShipmentInput): ShipmentInput {
  if (carrier !== 'digital') {
    throw new InvalidInputError({ carrier: 'This item is delivered digitally.' });
  }
  if (trackingNo === '') {
    throw new InvalidInputError({ trackingNo: 'Enter the transfer reference.' });
  }
  return { carrier, trackingNo };
}

function parsePhysicalShipment({ carrier, trackingNo: text }: ShipmentInput): ShipmentInput {
  if (carrier === 'digital') {
    throw new InvalidInputError({ carrier: 'This item has to be shipped. Choose a carrier.' });
  }
  const trackingNo = normalizeTrackingNumber(text);
  if (trackingNo === null) {
    throw new InvalidInputError({
      trackingNo: 'Enter a tracking number of 4 to 40 letters and digits.',
    });
  }
  return { carrier, trackingNo };
}
