import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import { describe, expect, it } from 'vitest';
import {
  DECLINE_ISSUES,
  PROCESSOR_DECLINE_REASONS,
} from '../../src/providers/paypal/decline-reasons.js';
import { readContractFile, readContractJson } from '../support/contract-data.js';
import { adapter, createApprovedOrder, paypal } from '../support/paypal/adapter-fixture.js';
import { ORDER_REQUEST, PAYOUT_REQUEST } from '../support/paypal/adapter.js';
import { createWebhook } from '../support/paypal/webhook-signer.js';

const ERROR_CATALOG_PATH = 'paypal/checkout_orders_v2.25_with_error_catalog.json';

const DOCUMENTS = {
  orders: readContractJson('paypal/checkout_orders_v2.json'),
  payments: readContractJson('paypal/payments_payment_v2.json'),
  payouts: readContractJson('paypal/payments_payouts_batch_v1.json'),
  webhooks: readContractJson('paypal/notifications_webhooks_v1.json'),
};

const OPERATIONS = {
  createOrder: ['orders', 'post', '/v2/checkout/orders'],
  getOrder: ['orders', 'get', '/v2/checkout/orders/{id}'],
  captureOrder: ['orders', 'post', '/v2/checkout/orders/{id}/capture'],
  getCapture: ['payments', 'get', '/v2/payments/captures/{capture_id}'],
  createPayout: ['payouts', 'post', '/v1/payments/payouts'],
  getPayout: ['payouts', 'get', '/v1/payments/payouts/{id}'],
  verifyWebhook: ['webhooks', 'post', '/v1/notifications/verify-webhook-signature'],
};

// The documents use PayPal's own keywords and formats, and patterns that are invalid in Unicode mode.
const ajv = addFormats(
  new Ajv({ strict: false, logger: false, unicodeRegExp: false, schemas: DOCUMENTS }),
);

function findOperation(operationName: string) {
  const [documentName, method, path] = OPERATIONS[operationName];
  return { documentName, ...DOCUMENTS[documentName].paths[path][method] };
}

function resolveReference(documentName: string, node) {
  const keys = node.$ref?.split('/').slice(1);
  return keys?.reduce((parent, key) => parent[key], DOCUMENTS[documentName]) ?? node;
}

function listViolations(documentName: string, schema, value) {
  const validate = schema.$ref ? ajv.getSchema(documentName + schema.$ref) : ajv.compile(schema);
  return validate(value) ? [] : validate.errors;
}

function listBodyViolations(documentName: string, message, rawBody: string) {
  const { schema } = resolveReference(documentName, message).content['application/json'];
  return listViolations(documentName, schema, JSON.parse(rawBody));
}

/** Calls every operation, with each outcome that the loopback server produces by itself. */
async function recordExchanges(operationName: string) {
  const { topupId } = ORDER_REQUEST;
  const { providerOrderId } = await adapter.createOrder({
    ...ORDER_REQUEST,
    topupId: 'declined',
    method: 'paypal',
  });
  await adapter.captureOrder(providerOrderId);
  paypal.orders.approveOrder('declined', {
    status: 'DECLINED',
    processor_response: { response_code: '5400' },
  });
  await adapter.captureOrder(providerOrderId);

  const orderId = await createApprovedOrder();
  await adapter.getPaymentState(orderId);
  await adapter.captureOrder(orderId);
  await adapter.captureOrder(orderId);
  const refund = paypal.orders.refundCapture(topupId, '5.00');
  await adapter.verifyWebhook(createWebhook('PAYMENT.CAPTURE.REFUNDED', refund));
  await adapter.getPaymentState(orderId);
  await adapter.getPaymentState('EXPIRED');

  await adapter.sendPayout(PAYOUT_REQUEST);
  await adapter.getPayoutState((await adapter.sendPayout(PAYOUT_REQUEST)).providerPayoutId);
  return paypal.exchanges.filter(exchange => exchange.operation === operationName);
}

describe('requests of the adapter', () => {
  it.each(['createOrder', 'captureOrder', 'createPayout', 'verifyWebhook'])(
    '%s has a valid body',
    async operationName => {
      expect.hasAssertions();
      const { documentName, requestBody } = findOperation(operationName);

      for (const { rawBody } of await recordExchanges(operationName)) {
        expect(listBodyViolations(documentName, requestBody, rawBody)).toEqual([]);
      }
    },
  );

  it.each([
    ['createOrder', 'PayPal-Request-Id'],
    ['captureOrder', 'PayPal-Request-Id'],
    ['captureOrder', 'Prefer'],
    ['createPayout', 'PayPal-Request-Id'],
  ])('%s has a valid %s header', async (operationName, headerName) => {
    const { documentName, parameters } = findOperation(operationName);
    const { schema } = parameters
      .map(parameter => resolveReference(documentName, parameter))
      .find(parameter => parameter.name === headerName);

    const [{ headers }] = await recordExchanges(operationName);

    expect(listViolations(documentName, schema, headers[headerName.toLowerCase()])).toEqual([]);
  });

  it.each([
    ['createOrder', 'currency_code', 'currency'],
    ['createOrder', 'LOGIN', 'SIGN_IN'],
    ['createPayout', 'currency', 'currency_code'],
  ])('%s becomes invalid when %s is changed to %s', async (operationName, text, replacement) => {
    const { documentName, requestBody } = findOperation(operationName);
    const [{ rawBody }] = await recordExchanges(operationName);

    expect(
      listBodyViolations(documentName, requestBody, rawBody.replace(text, replacement)),
    ).not.toEqual([]);
  });
});

it.each(Object.keys(OPERATIONS))(
  'the loopback server answers %s as PayPal documents',
  async operationName => {
    expect.hasAssertions();
    const { documentName, responses } = findOperation(operationName);

    for (const { reply } of await recordExchanges(operationName)) {
      expect(
        listBodyViolations(documentName, responses[reply.status], JSON.stringify(reply.body)),
      ).toEqual([]);
    }
  },
);

it('treats only documented issues as declines', () => {
  const catalogText = readContractFile(ERROR_CATALOG_PATH);

  expect(DECLINE_ISSUES.filter(issue => !catalogText.includes(`"${issue}"`))).toEqual([]);
});

it('explains only documented processor response codes', () => {
  const { processor_response } = readContractJson(ERROR_CATALOG_PATH).components.schemas;

  expect(processor_response.properties.response_code.enum).toEqual(
    expect.arrayContaining(Object.keys(PROCESSOR_DECLINE_REASONS)),
  );
});
