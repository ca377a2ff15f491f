import { setTimeout } from 'node:timers/promises';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { parseSettings } from '../../src/config.js';
import { RandomOrgSource } from '../../src/providers/random-org/random-org-source.js';
import { randomOrgSettingsSchema } from '../../src/providers/random-org/settings.js';
import { isSignatureValid } from '../../src/providers/verify-signature.js';
import { FakeClock } from '../support/fake-clock.js';
import { RandomOrgServer } from '../support/random-org-server.js';

vi.mock('node:timers/promises', () => ({ setTimeout: vi.fn() }));

const USER_DATA = {
  listingId: '7d0f3c1e-52a4-4b6f-9c1d-0a1b2c3d4e5f',
  entriesHash: 'ab'.repeat(32),
};

let server: RandomOrgServer;
let clock: FakeClock;
let source: RandomOrgSource;

beforeEach(async () => {
  vi.mocked(setTimeout).mockClear();
  server = await RandomOrgServer.start();
  clock = new FakeClock();
  source = createSource();
});

afterEach(() => server.stop());

function createSource(overrides = {}) {
  const settings = parseSettings(randomOrgSettingsSchema, { ...server.settings, ...overrides });
  return new RandomOrgSource(settings, clock);
}

function generateInteger(ticketId: string) {
  return source.generateSignedInteger({ ticketId, max: 1_000, userData: USER_DATA });
}

function injectFault(methodName: string, fault) {
  server.selectFault = ({ method }) => (method === methodName ? fault : undefined);
}

const listMethodNames = () => server.requests.map(request => request.method);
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
    source = createSource({ RANDOM_ORG_LICENSE_DATA: JSON.stringify(licenseData) });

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

describe('errors', () => {
  it.each([
    [400, 'the API key does not exist'],
    [401, 'the API key is stopped'],
    [402, 'the request quota is exhausted; requests resume at midnight UTC'],
    [403, 'the bit quota is exhausted; requests resume at midnight UTC'],
    [404, 'the API key is not valid for this method'],
    [405, 'the API key is not valid for release 4 of the API'],
    [420, 'the ticket does not exist'],
    [421, 'the ticket belongs to another API key'],
    [422, 'the ticket has already been used'],
    [424, 'the API key requires RANDOM_ORG_LICENSE_DATA'],
    [425, 'the API key does not allow RANDOM_ORG_LICENSE_DATA'],
  ])('describes error %i as "%s"', async (errorCode, description) => {
    injectFault('generateSignedIntegers', { errorCode });

    await expect(generateInteger(await source.createTicket())).rejects.toMatchObject({
      message: `RANDOM.ORG refused generateSignedIntegers with error ${errorCode}: ${description}`,
    });
  });

  it('describes the singleton ticket limit', async () => {
    injectFault('createTickets', { errorCode: 423 });

    await expect(source.createTicket()).rejects.toThrow('too many singleton tickets');
  });

  it('removes the API key from the message of an undocumented error', async () => {
    injectFault('createTickets', { errorCode: 500 });

    await expect(source.createTicket()).rejects.toMatchObject({
      message:
        'RANDOM.ORG refused createTickets with error 500: Request with key [API key] refused',
    });
  });

  it.each([
    ['returned HTTP status 503', 503, 'Maintenance'],
    ['returned invalid JSON', 200, '<html>'],
    ['returned a response in an unexpected format', 200, '{"result":[]}'],
  ])('fails when the service %s', async (description, httpStatus, body) => {
    injectFault('createTickets', { httpStatus, body });

    await expect(source.createTicket()).rejects.toMatchObject({
      message: `RANDOM.ORG createTickets ${description}`,
    });
  });

  it('times out when the service never answers', async () => {
    source = createSource({ RANDOM_ORG_TIMEOUT_MS: '50' });
    injectFault('createTickets', 'stall_response');

    await expect(source.createTicket()).rejects.toThrow('timed out after 50 ms');
  });
});

describe('quota', () => {
  async function exhaustQuota(errorCode = 402) {
    injectFault('createTickets', { errorCode });
    await expect(source.createTicket()).rejects.toThrow('quota is exhausted');
    server.selectFault = () => undefined;
  }

  it.each([402, 403])('does not use the key before midnight UTC after error %i', async code => {
    await exhaustQuota(code);

    clock.setTime('2027-01-10T23:59:59.999Z');

    await expect(generateInteger('a1')).rejects.toThrow('quota is exhausted');
    expect(server.requests).toHaveLength(1);
  });

  it('resumes at midnight UTC', async () => {
    await exhaustQuota();

    clock.setTime('2027-01-11T00:00:00Z');

    expect(await source.createTicket()).toMatch(/^[0-9a-f]{16}$/);
  });

  it('still recovers results during the pause, since that needs no key', async () => {
    const ticketId = await source.createTicket();
    const result = await generateInteger(ticketId);

    await exhaustQuota();

    expect(await source.getTicketResult(ticketId)).toEqual(result);
  });
});

describe('request order', () => {
  it('sends one request at a time', async () => {
    const ticketId = await source.createTicket();
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    const sentCountsOnArrival = [];
    server.selectFault = () => {
      sentCountsOnArrival.push(fetchSpy.mock.calls.length);
    };

    await Promise.all(Array.from({ length: 3 }, () => source.getTicketResult(ticketId)));

    expect(sentCountsOnArrival).toEqual([1, 2, 3]);
  });

  it('waits for the rest of advisoryDelay before the next request', async () => {
    server.advisoryDelayMs = 2_000;
    await generateInteger(await source.createTicket());
    clock.advanceMilliseconds(500);

    await source.createTicket();

    expect(setTimeout).toHaveBeenCalledExactlyOnceWith(1_500);
  });

  it('sends a draw after at most one request of a ticket backlog', async () => {
    const ticketId = await source.createTicket();
    server.requests.length = 0;
    const backlog = Array.from({ length: 20 }, () => source.createTicket());

    await Promise.all([...backlog, generateInteger(ticketId)]);

    expect(listMethodNames().slice(0, 2)).toContain('generateSignedIntegers');
  });
});

describe('verification URL', () => {
  it('holds the whole result, even with the longest allowed licenseData', async () => {
    source = createSource({ RANDOM_ORG_LICENSE_DATA: JSON.stringify({ a: 'x'.repeat(92) }) });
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
    const RANDOM_ORG_PUBLIC_KEY = server.settings.RANDOM_ORG_PUBLIC_KEY.replaceAll('\n', '\\n');

    expect(createSource({ RANDOM_ORG_PUBLIC_KEY }).publicKey.equals(source.publicKey)).toBe(true);
  });

  it.each([
    ['RANDOM_ORG_PUBLIC_KEY', 'server.crt', 'expected a public key or certificate in PEM format'],
    ['RANDOM_ORG_LICENSE_DATA', '100', 'expected a JSON object'],
  ])('refuses %s=%s', (name, value, message) => {
    expect(() => createSource({ [name]: value })).toThrow(`${name}: ${message}`);
  });
});
