import fc from 'fast-check';
import { expect, it } from 'vitest';
import { computeFeeBreakdown } from '../../src/features/listings/pricing.js';
import { createUser } from '../support/users.js';

async function requestEstimate(query) {
  return (await createUser()).client.get('/listings/estimate').query(query);
}

it.each([
  [
    50_000,
    100,
    {
      spotPriceCents: 500,
      earningsCents: 43_500,
      platformFeeCents: 5_000,
      processingFeeCents: 1_500,
    },
  ],
  [1_100, 10, { spotPriceCents: 110 }],
  [1_000, 10, { earningsCents: 870 }],
  [10_000, 30, { spotPriceCents: 334, roundingSurplusCents: 20 }],
  [1_999, 10, { earningsCents: 1_739 }],
])(
  'estimates %i cents over %i spots as %o',
  async (totalPriceCents, spotCount, expectedEstimate) => {
    const { body } = await requestEstimate({ totalPriceCents, spotCount });

    expect(body).toMatchObject(expectedEstimate);
  },
);

it('estimates Buy It Now earnings on the Buy It Now price', async () => {
  const { body } = await requestEstimate({
    totalPriceCents: 50_000,
    spotCount: 100,
    binPriceCents: 56_000,
  });

  expect(body.buyItNow.earningsCents).toBe(48_720);
});

it.each([
  ['spotCount', { totalPriceCents: 50_000, spotCount: 9 }],
  ['spotCount', { totalPriceCents: 500_000, spotCount: 1_001 }],
  ['spotCount', { totalPriceCents: 990, spotCount: 10 }],
  ['totalPriceCents', { totalPriceCents: 10_000_001, spotCount: 10 }],
  ['totalPriceCents', { totalPriceCents: 1_999.5, spotCount: 10 }],
  ['binPriceCents', { totalPriceCents: 5_000, spotCount: 10, binPriceCents: 4_999 }],
])('names %s as the invalid field of %o', async (expectedFieldName, query) => {
  const { body } = await requestEstimate(query);

  expect(Object.keys(body.fieldErrors)).toEqual([expectedFieldName]);
});

it('keeps the platform fee within two cents of 10% for any price', () => {
  const property = fc.property(fc.integer({ min: 1_000, max: 10_000_000 }), priceCents => {
    expect(
      Math.abs(computeFeeBreakdown(priceCents).platformFeeCents - priceCents / 10),
    ).toBeLessThan(2);
  });

  fc.assert(property, { seed: 1, numRuns: 1_000 });
});
