import { describe, expect, it } from 'vitest';
import { isSignatureValid } from '../../../src/providers/verify-signature.js';
import {
  configureSource,
  generateInteger,
  injectFault,
  listMethodNames,
  server,
  source,
  USER_DATA,
} from './test-source.js';

const getValue = result => JSON.parse(result.rawResult).data[0];

describe('requests', () => {
  it('creates one ticket whose result anyone can read', async () => {
    await source.createTicket();

    expect(server.requests).toMatchObject([
      { jsonrpc: '2.0', method: 'createTickets', params: { n: 1, showResult: true } },
    ]);
  });

  it('requests one integer without replacement, bound to the ticket and the entries', async () => {
    const ticketId = await source.createTicket();

    await generateInteger(ticketId);

    expect(server.requests.at(-1).params).toEqual({
      apiKey: server.settings.RANDOM_ORG_API_KEY,
      n: 1,
      min: 1,
      max: 1_000,
      replacement: false,
      userData: USER_DATA,
      ticketId,
    });
  });

  it('sends the configured licenseData', async () => {
    const licenseData = { maxPayoutValue: { currency: 'USD', amount: 100_000 } };
    configureSource({ RANDOM_ORG_LICENSE_DATA: JSON.stringify(licenseData) });

    await generateInteger(await source.createTicket());

    expect(server.requests.at(-1).params.licenseData).toEqual(licenseData);
  });

  it('returns a result that verifies with the configured public key', async () => {
    const result = await generateInteger(await source.createTicket());

    expect(isSignatureValid(result, source.publicKey)).toBe(true);
  });
});

describe('recovery', () => {
  it('returns null for an unused ticket', async () => {
    expect(await source.getTicketResult(await source.createTicket())).toBeNull();
  });

  it('reads the same signed text from a used ticket', async () => {
    const ticketId = await source.createTicket();
    const result = await generateInteger(ticketId);

    expect(await source.getTicketResult(ticketId)).toEqual(result);
  });

  it('returns the first result when the ticket has already been used', async () => {
    const ticketId = await source.createTicket();
    server.nextValue = 7;
    await generateInteger(ticketId);
    server.nextValue = 3;

    expect(getValue(await generateInteger(ticketId))).toBe(7);
  });

  it('recovers a result whose response was lost', async () => {
    const ticketId = await source.createTicket();
    server.nextValue = 7;
    injectFault('generateSignedIntegers', 'lose_response');

    expect(getValue(await generateInteger(ticketId))).toBe(7);
    expect(server.countTicketResults(ticketId)).toBe(1);
  });

  it('fails without generating again when the request was lost', async () => {
    const ticketId = await source.createTicket();
    injectFault('generateSignedIntegers', 'lose_request');

    await expect(generateInteger(ticketId)).rejects.toThrow('got no response');
    expect(listMethodNames()).toEqual(['createTickets', 'generateSignedIntegers', 'getTicket']);
  });

  it('does not report a used ticket with a hidden result as unused', async () => {
    const body = JSON.stringify({ result: { usedTime: '2027-01-10 12:00:00Z' } });
    injectFault('getTicket', { httpStatus: 200, body });

    await expect(source.getTicketResult('a1')).rejects.toThrow('as used, but returned no result');
  });

  it('does not report an unknown ticket as unused', async () => {
    await expect(source.getTicketResult('a1')).rejects.toThrow('the ticket does not exist');
  });
});

describe('verification URL', () => {
  it('holds the whole result, even with the longest allowed licenseData', async () => {
    configureSource({ RANDOM_ORG_LICENSE_DATA: JSON.stringify({ a: 'x'.repeat(92) }) });
    const result = await generateInteger(await source.createTicket());

    const { searchParams } = new URL(source.getVerificationUrl(result));

    expect(Object.fromEntries(searchParams)).toEqual({
      format: 'json',
      random: btoa(result.rawResult),
      signature: result.signature,
    });
  });

  it('is the empty form when the result would exceed 2,046 characters', () => {
    const url = source.getVerificationUrl({ rawResult: 'x'.repeat(1_500), signature: 'AAAA' });

    expect(url).toBe(`${server.settings.RANDOM_ORG_BASE_URL}/signatures/form`);
  });
});

describe('settings', () => {
  it('accepts a public key with escaped line breaks', () => {
    const expectedKey = source.publicKey;
    const RANDOM_ORG_PUBLIC_KEY = server.settings.RANDOM_ORG_PUBLIC_KEY.replaceAll('\n', '\\n');

    configureSource({ RANDOM_ORG_PUBLIC_KEY });

    expect(source.publicKey.equals(expectedKey)).toBe(true);
  });

  it.each([
    ['RANDOM_ORG_PUBLIC_KEY', 'server.crt', 'expected a public key or certificate in PEM format'],
    ['RANDOM_ORG_LICENSE_DATA', '100', 'expected a JSON object'],
  ])('refuses %s=%s', (name, value, message) => {
    expect(() => configureSource({ [name]: value })).toThrow(`${name}: ${message}`);
  });
});
