import { setTimeout } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import {
  clock,
  configureSource,
  generateInteger,
  injectFault,
  listMethodNames,
  server,
  source,
} from './test-source.js';

vi.mock('node:timers/promises', () => ({ setTimeout: vi.fn() }));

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
    configureSource({ RANDOM_ORG_TIMEOUT_MS: '50' });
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
