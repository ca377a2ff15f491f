import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

// This module does not import test-server.js, so tests of the built server can use it too.

export const PASSWORD = 'correct-password';

export const photo = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

export function buildSignUpInput(overrides = {}) {
  return {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    dob: '1990-05-20',
    country: 'US',
    ...overrides,
  };
}

/** Ten spots of 5.00 for 7 days, with a Buy It Now price of 60.00. */
export function buildListingInput(overrides = {}) {
  return {
    title: 'Rookie card',
    category: 'sports_cards',
    condition: 'Graded',
    description: 'Sharp corners.',
    photoUrls: [],
    totalPriceCents: 5_000,
    spotCount: 10,
    binPriceCents: (overrides.totalPriceCents ?? 5_000) + 1_000,
    durationDays: 7,
    shippingRegion: 'domestic',
    ...overrides,
  };
}

export function buildAddress(overrides = {}) {
  return {
    recipientName: 'Maya Chen',
    line1: '350 Fifth Avenue',
    city: 'New York',
    region: 'NY',
    postalCode: '10118',
    country: 'US',
    ...overrides,
  };
}

export function buildCanadianAddress(overrides = {}) {
  return buildAddress({
    line1: '24 Sussex Drive',
    city: 'Ottawa',
    region: 'ON',
    postalCode: 'K1A 0B1',
    country: 'CA',
    ...overrides,
  });
}
