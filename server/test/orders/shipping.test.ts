import { describe, expect, it } from 'vitest';
import { listNotificationBodies } from '../support/notifications.js';
import {
  createAddressedOrder,
  createDeliveredOrder,
  createOrder,
  createShippedOrder,
  shipOrder,
} from '../support/orders.js';
import { clock } from '../support/test-server.js';

it('marks the order shipped and dates the release of earnings', async () => {
  const order = await createAddressedOrder();
  clock.advanceDays(2);

  const { body } = await shipOrder(order);

  expect(body).toMatchObject({
    status: 'shipped',
    shippedAt: '2027-01-12T12:00:00.000Z',
    cancelsAt: null,
    autoDeliversAt: '2027-02-11T12:00:00.000Z',
    earnings: { status: 'pending', releasesAt: '2027-01-26T12:00:00.000Z' },
  });
});

it.each(['1z 999 aa1 01 2345 6784', '1Z-999-AA1–0123456784', '\u200e1Z999AA1\u00a00123456784\n'])(
  'normalizes the tracking number %j',
  async trackingNo => {
    const { body } = await shipOrder(await createAddressedOrder(), { trackingNo });

    expect(body.trackingNo).toBe('1Z999AA10123456784');
  },
);

it.each(['', '1-2-3', '1'.repeat(41), '1234&track=no'])(
  'refuses the tracking number %j',
  async trackingNo => {
    const { body } = await shipOrder(await createAddressedOrder(), { trackingNo }).expect(400);

    expect(body.fieldErrors).toEqual({
      trackingNo: 'Enter a tracking number of 4 to 40 letters and digits.',
    });
  },
);

it.each([
  ['usps', 'https://tools.usps.com/go/TrackConfirmAction?tLabels=AB1234'],
  ['ups', 'https://wwwapps.ups.com/WebTracking/track?track=yes&trackNums=AB1234'],
  ['fedex', 'https://www.fedex.com/apps/fedextrack/?tracknumbers=AB1234'],
  ['dhl', 'https://www.dhl.com/en/express/tracking.html?brand=DHL&AWB=AB1234'],
  [
    'canada_post',
    'https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor=AB1234',
  ],
  ['purolator', 'https://www.purolator.com/en/shipping/tracker?searchValue=AB1234'],
  ['other', null],
])('gives carrier %s the tracking URL %s', async (carrier, expectedUrl) => {
  const { body } = await shipOrder(await createAddressedOrder(), {
    carrier,
    trackingNo: 'ab 1234',
  });

  expect(body.trackingUrl).toBe(expectedUrl);
});

it.each([
  ['domestic', "The buyer hasn't added a shipping address yet."],
  ['digital', "The buyer hasn't added a delivery email yet."],
])('refuses to ship a %s order without a destination', async (shippingRegion, expectedMessage) => {
  const { body } = await shipOrder(await createOrder({ shippingRegion })).expect(409);

  expect(body.message).toBe(expectedMessage);
});

it.each([
  ['digital', 'domestic', 'This item has to be shipped. Choose a carrier.'],
  ['ups', 'digital', 'This item is delivered digitally.'],
])('refuses carrier %s on a %s order', async (carrier, shippingRegion, expectedMessage) => {
  const order = await createAddressedOrder({ shippingRegion });

  const { body } = await shipOrder(order, { carrier }).expect(400);

  expect(body.fieldErrors).toEqual({ carrier: expectedMessage });
});

describe('a digital order', () => {
  it('keeps the transfer reference as typed', async () => {
    const order = await createAddressedOrder({ shippingRegion: 'digital' });

    const { body } = await shipOrder(order, { trackingNo: 'Transfer #44-71a' });

    expect(body).toMatchObject({ trackingNo: 'Transfer #44-71a', trackingUrl: null });
  });

  it('requires a transfer reference', async () => {
    const order = await createAddressedOrder({ shippingRegion: 'digital' });

    const { body } = await shipOrder(order, { trackingNo: ' ' }).expect(400);

    expect(body.fieldErrors).toEqual({ trackingNo: 'Enter the transfer reference.' });
  });
});

describe('a correction', () => {
  it('changes the tracking details without moving shippedAt', async () => {
    const order = await createShippedOrder();
    clock.advanceDays(2);

    const { body } = await shipOrder(order, { carrier: 'dhl', trackingNo: '1234567890' });

    expect(body).toMatchObject({
      carrier: 'dhl',
      trackingNo: '1234567890',
      shippedAt: '2027-01-10T12:00:00.000Z',
    });
  });

  it('notifies the buyer once when the request is repeated', async () => {
    const order = await createShippedOrder();

    await shipOrder(order, { trackingNo: '1234567890' }).expect(200);
    await shipOrder(order, { trackingNo: '1234567890' }).expect(200);

    expect(await listNotificationBodies(order.buyer, 'order_shipped')).toEqual([
      '"Rookie card" has shipped and is on its way to you.',
      'The seller corrected the tracking details for "Rookie card".',
    ]);
  });

  it('is refused after delivery', async () => {
    const { body } = await shipOrder(await createDeliveredOrder()).expect(409);

    expect(body.message).toBe('This order is already delivered.');
  });
});
