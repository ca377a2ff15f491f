import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { orders, type OrderRow } from '../../db/schema/orders.js';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { InvalidInputError } from '../../http/errors.js';
import { parseInput } from '../../http/validation.js';
import { addressInputSchema } from '../accounts/address-schema.js';
import { changeOrder } from './change-order.js';
import { getOrder } from './get-order.js';
import { notifyParties } from './notify-parties.js';
import type { OrderRecord } from './order-records.js';
import { OrderStatusError } from './order-states.js';
import { assertParty } from './permissions.js';
import type { Order, OrderAddressInput } from './schemas.js';
import { getAddressNoun, getShippingCountries, isDigital } from './shipping-region.js';

const COUNTRY_NAMES = { CA: 'Canada', US: 'the United States' };

interface AddressChange {
  buyer: SessionUser;
  orderId: string;
  input: OrderAddressInput;
}

export async function setOrderAddress(
  dependencies: Dependencies,
  { buyer, orderId, input }: AddressChange,
): Promise<Order> {
  await changeOrder(dependencies, orderId, async (tx, { order, listing }, now) => {
    assertParty(order, buyer, 'buyer');
    if (order.status !== 'awaiting_shipment') {
      throw new OrderStatusError(order.status);
    }
    const { address, deliveryEmail } = parseDestination(listing, input);
    if (isDeepStrictEqual(address, order.address) && deliveryEmail === order.deliveryEmail) {
      return;
    }

    const isFirstAddress = order.addressProvidedAt === null;
    // The first address ends the buyer's reminders and starts the seller's deadline.
    const deadlineChanges = isFirstAddress ? { addressProvidedAt: now, remindedAt: null } : {};
    await tx
      .update(orders)
      .set({ address, deliveryEmail, ...deadlineChanges })
      .where(eq(orders.id, orderId));

    const subject = `${getAddressNoun(listing)} for "${listing.title}"`;
    const sellerBody = isFirstAddress
      ? `The buyer added a ${subject}. You can send it now.`
      : `The buyer changed the ${subject}. Check it before you send.`;
    await notifyParties(tx, order, { kind: 'address_provided', sellerBody, now });
  });
  return getOrder(dependencies, buyer, orderId);
}

function parseDestination(
  listing: OrderRecord['listing'],
  input: OrderAddressInput,
): Pick<OrderRow, 'address' | 'deliveryEmail'> {
  if (isDigital(listing)) {
    if (input.deliveryEmail === undefined) {
      throw new InvalidInputError({
        deliveryEmail: 'This item is digital. Enter an email address.',
      });
    }
    return { address: null, deliveryEmail: input.deliveryEmail };
  }
  const address = parseInput(addressInputSchema, input);
  if (!getShippingCountries(listing).includes(address.country)) {
    throw new InvalidInputError({
      country: `This item doesn't ship to ${COUNTRY_NAMES[address.country]}.`,
    });
  }
  return { address, deliveryEmail: null };
}
