import { afterEach, beforeEach } from 'vitest';
import { parseSettings } from '../../../src/config.js';
import { RandomOrgSource } from '../../../src/providers/random-org/random-org-source.js';
import { randomOrgSettingsSchema } from '../../../src/providers/random-org/settings.js';
import { FakeClock } from '../../support/fake-clock.js';
import { RandomOrgServer } from '../../support/random-org-server.js';

// Importing this module gives each test a new loopback server and an adapter that calls it.

export const USER_DATA = {
  listingId: '7d0f3c1e-52a4-4b6f-9c1d-0a1b2c3d4e5f',
  entriesHash: 'ab'.repeat(32),
};

export let server: RandomOrgServer;
export let clock: FakeClock;
export let source: RandomOrgSource;

beforeEach(async () => {
  server = await RandomOrgServer.start();
  clock = new FakeClock();
  configureSource();
});

afterEach(() => server.stop());

/** Replaces `source` with one that has the given settings. */
export function configureSource(overrides = {}) {
  const settings = parseSettings(randomOrgSettingsSchema, { ...server.settings, ...overrides });
  source = new RandomOrgSource(settings, clock);
}

export function generateInteger(ticketId: string) {
  return source.generateSignedInteger({ ticketId, max: 1_000, userData: USER_DATA });
}

export function injectFault(methodName: string, fault) {
  server.selectFault = ({ method }) => (method === methodName ? fault : undefined);
}

export const listMethodNames = () => server.requests.map(request => request.method);
