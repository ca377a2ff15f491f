import { beforeEach, expect, it } from 'vitest';
import { runDueDraws } from '../../src/features/draws/run-draws.js';
import { operations, resolveSchema } from '../http/openapi-operations.js';
import { buildAddress } from '../support/inputs.js';
import {
  createLiveListing,
  createRange,
  holdAndPurchaseSpots,
  reloadListing,
} from '../support/listings.js';
import {
  decideDispute,
  deliverOrder,
  openDispute,
  rateSeller,
  reloadOrder,
  shipOrder,
} from '../support/orders.js';
import { setPayoutMethod } from '../support/payments.js';
import { dependencies } from '../support/test-server.js';
import { addFunds, createReviewer, createUser } from '../support/users.js';

const GET_OPERATIONS = operations.filter(operation => operation.method === 'get');

/** Values of the query parameters that have no enum to enumerate. */
const QUERY_VALUES = { totalPriceCents: '5000', spotCount: '10', q: 'rookie' };

const PERSONAL_DATA = {
  seller: buildPersonalData('Sasha', '1981-02-03', '10111-0001'),
  winner: buildPersonalData('Wendy', '1984-05-06', '10112-0002'),
  otherBuyer: buildPersonalData('Oscar', '1987-08-09', '10113-0003'),
};

let sale;

function buildPersonalData(name: string, dob: string, postalCode: string) {
  return {
    email: `${name.toLowerCase()}@example.com`,
    payoutEmail: `${name.toLowerCase()}@payouts.example.com`,
    dob,
    recipientName: `${name} Tremblay`,
    line1: `1 ${name} Street`,
    postalCode,
  };
}

async function createMember({ email, dob, payoutEmail, ...addressFields }) {
  const member = await createUser({ email, dob });
  await member.client.put('/me/address').send(buildAddress(addressFields)).expect(200);
  await setPayoutMethod(member, payoutEmail).expect(200);
  return { ...member, topupId: (await addFunds(member, 10_000)).id };
}

async function completeOrder(order, reviewer) {
  await shipOrder(order).expect(200);
  await openDispute(order).expect(200);
  await decideDispute(reviewer, await reloadOrder(order), 'dismiss').expect(200);
  await deliverOrder(order).expect(200);
  await rateSeller(order, { stars: 5, comment: 'Well packed.' }).expect(200);
}

/** A disputed, delivered and rated order, and a second listing that is still live. */
async function createCompletedSale() {
  const reviewer = await createReviewer();
  const seller = await createMember(PERSONAL_DATA.seller);
  const winner = await createMember(PERSONAL_DATA.winner);
  const otherBuyer = await createMember(PERSONAL_DATA.otherBuyer);

  const soldListing = await createLiveListing({ seller, reviewer });
  await holdAndPurchaseSpots(winner, soldListing, createRange(1, 5));
  await holdAndPurchaseSpots(otherBuyer, soldListing, createRange(6, 10));
  await runDueDraws(dependencies);
  const { orderId } = await reloadListing(soldListing);
  await completeOrder({ id: orderId, buyer: winner, seller }, reviewer);

  const liveListing = await createLiveListing({ seller, reviewer, featured: true });
  await holdAndPurchaseSpots(winner, liveListing, [1]);
  await otherBuyer.client.put(`/listings/${liveListing.id}/watch`).expect(204);

  const memberIds = [seller, winner, otherBuyer].flatMap(member => [member.id, member.topupId]);
  const ids = [soldListing.id, liveListing.id, orderId, ...memberIds];
  return { reviewer, seller, winner, otherBuyer, ids };
}

/** Combines every id of the sale with every value of the operation's enum parameters. */
function buildUrls({ path, parameters }) {
  const enumQueries = parameters.flatMap(({ name, schema }) => {
    const values = resolveSchema(schema).enum ?? [];
    return values.map(value => ({ [name]: value }));
  });
  const paths = new Set(sale.ids.map(id => path.replace('{id}', id)));
  return [...paths].flatMap(urlPath =>
    [QUERY_VALUES, ...enumQueries].map(query => `${urlPath}?${new URLSearchParams(query)}`),
  );
}

function sendRequests(viewerName: string, operation) {
  return Promise.all(buildUrls(operation).map(url => sale[viewerName].client.get(url)));
}

/** Maps each path to the other members' fields that its responses contain, if there are any. */
async function findDisclosures(viewerName: string) {
  const otherMembersFields = Object.entries(PERSONAL_DATA)
    .filter(([memberName]) => memberName !== viewerName)
    .flatMap(([memberName, fields]) =>
      Object.entries(fields).map(([fieldName, value]) => ({
        name: `${memberName}.${fieldName}`,
        value,
      })),
    );
  const disclosures = {};
  for (const operation of GET_OPERATIONS) {
    const responses = await sendRequests(viewerName, operation);
    const disclosedFields = otherMembersFields.filter(field =>
      responses.some(response => response.text.includes(field.value)),
    );
    if (disclosedFields.length > 0) {
      disclosures[operation.path] = disclosedFields.map(field => field.name);
    }
  }
  return disclosures;
}

beforeEach(async () => {
  sale = await createCompletedSale();
});

const DELIVERY_DETAILS = ['winner.recipientName', 'winner.line1', 'winner.postalCode'];

it.each(['winner', 'otherBuyer'])("shows the %s nobody else's personal data", async viewerName => {
  expect(await findDisclosures(viewerName)).toEqual({});
});

it("shows the seller only the winner's delivery details, and only on the order", async () => {
  expect(await findDisclosures('seller')).toEqual({
    '/orders': DELIVERY_DETAILS,
    '/orders/{id}': DELIVERY_DETAILS,
  });
});

it('shows a reviewer only the delivery details, and only on the order and its dispute', async () => {
  expect(await findDisclosures('reviewer')).toEqual({
    '/orders/{id}': DELIVERY_DETAILS,
    '/staff/disputes/{id}': DELIVERY_DETAILS,
  });
});

it('gets a successful response from every GET operation', async () => {
  const uncoveredPaths = [];

  for (const operation of GET_OPERATIONS) {
    const isStaffOnly = operation.security.some(({ sessionToken }) =>
      sessionToken.includes('reviewer'),
    );
    const responses = await sendRequests(isStaffOnly ? 'reviewer' : 'winner', operation);
    if (!responses.some(response => response.ok)) {
      uncoveredPaths.push(operation.path);
    }
  }

  expect(uncoveredPaths).toEqual([]);
});
