import { expect, it } from 'vitest';
import { buildAddress, buildCanadianAddress } from '../support/inputs.js';
import { createOrder, reloadOrder } from '../support/orders.js';
import { createUser, getJson } from '../support/users.js';

async function saveAddress(address) {
  const user = await createUser();
  return user.client.put('/me/address').send(address);
}

async function createBuyerWithAddress(address) {
  const buyer = await createUser({ balanceCents: 5_000 });
  await buyer.client.put('/me/address').send(address).expect(200);
  return buyer;
}

it('stores the address on the account', async () => {
  const buyer = await createBuyerWithAddress(buildAddress({ line2: ' Unit 4 ' }));

  expect((await getJson(buyer, '/me')).address).toEqual(buildAddress({ line2: 'Unit 4' }));
});

it.each(['', null])('omits a second line of %j', async line2 => {
  const { body } = await saveAddress(buildAddress({ line2 }));

  expect(body.address).toEqual(buildAddress());
});

it.each(['k1a0b1', ' K1A 0B1 ', 'k1a-0b1'])('formats the postal code %j', async postalCode => {
  const { body } = await saveAddress(buildCanadianAddress({ postalCode }));

  expect(body.address.postalCode).toBe('K1A 0B1');
});

it.each([
  ['02134', '02134'],
  ['101180110', '10118-0110'],
  ['10118 0110', '10118-0110'],
])('formats the ZIP code %j as %j', async (postalCode, expectedPostalCode) => {
  const { body } = await saveAddress(buildAddress({ postalCode }));

  expect(body.address.postalCode).toBe(expectedPostalCode);
});

it.each([
  ['on', 'ON'],
  ['Québec', 'QC'],
  ['B.C.', 'BC'],
  ['P.E.I.', 'PE'],
  ['nouvelle ecosse', 'NS'],
  ['Newfoundland & Labrador', 'NL'],
])('reads the province %j as %s', async (region, expectedRegion) => {
  const { body } = await saveAddress(buildCanadianAddress({ region }));

  expect(body.address.region).toBe(expectedRegion);
});

it.each([
  ['new york', 'NY'],
  ['Calif.', 'CA'],
  ['Washington', 'WA'],
  ['Washington, D.C.', 'DC'],
])('reads the state %j as %s', async (region, expectedRegion) => {
  const { body } = await saveAddress(buildAddress({ region }));

  expect(body.address.region).toBe(expectedRegion);
});

it.each([
  [{ region: 'Ontario' }, { region: 'Enter a state, like NY or New York.' }],
  [{ postalCode: 'K1A 0B1' }, { postalCode: 'Enter a ZIP code like 10001.' }],
  [{ postalCode: 10118 }, { postalCode: 'Enter a postal or ZIP code.' }],
  [{ country: 'MX' }, { country: 'Choose Canada or the United States.' }],
  [{ line1: 'a'.repeat(101) }, { line1: 'Use at most 100 characters.' }],
  [{ city: 'New\0York' }, { city: 'Remove the unreadable characters.' }],
])('refuses %j', async (overrides, expectedFieldErrors) => {
  const { body } = await saveAddress(buildAddress(overrides));

  expect(body.fieldErrors).toEqual(expectedFieldErrors);
});

it('names every empty field in one response', async () => {
  const { body } = await saveAddress({
    recipientName: '',
    line1: ' ',
    city: '',
    region: '',
    postalCode: '',
    country: 'CA',
  });

  expect(Object.keys(body.fieldErrors)).toEqual([
    'recipientName',
    'line1',
    'city',
    'region',
    'postalCode',
  ]);
});

it('copies the address onto a new order and starts the shipping deadline', async () => {
  const order = await createOrder({ buyer: await createBuyerWithAddress(buildAddress()) });

  expect(order).toMatchObject({
    address: buildAddress(),
    needsAddress: false,
    shipBy: '2027-01-17T12:00:00.000Z',
  });
});

it('does not copy an address outside the shipping region', async () => {
  const order = await createOrder({ buyer: await createBuyerWithAddress(buildCanadianAddress()) });

  expect(order).toMatchObject({ address: null, needsAddress: true });
});

it('does not copy the address onto a digital order', async () => {
  const buyer = await createBuyerWithAddress(buildAddress());

  const order = await createOrder({ buyer, shippingRegion: 'digital' });

  expect(order).toMatchObject({ address: null, needsAddress: true });
});

it('leaves existing orders unchanged when the address changes', async () => {
  const order = await createOrder({ buyer: await createBuyerWithAddress(buildAddress()) });

  await order.buyer.client
    .put('/me/address')
    .send(buildAddress({ city: 'Albany' }))
    .expect(200);

  expect((await reloadOrder(order)).address.city).toBe('New York');
});
