import { InvalidInputError } from '../../http/errors.js';
import { formatCents } from '../../utils/format.js';
import type { PricingInput } from './input-schemas.js';
import { computeFeeBreakdown, computeSpotPriceCents } from './pricing.js';
import type { Estimate } from './schemas.js';

const MIN_SPOT_PRICE_CENTS = 100;

/** Checks the rules that relate one price field to another. */
export function assertValidPricing({
  totalPriceCents,
  spotCount,
  binPriceCents,
}: PricingInput): void {
  const fieldErrors: Record<string, string> = {};
  if (computeSpotPriceCents(totalPriceCents, spotCount) < MIN_SPOT_PRICE_CENTS) {
    fieldErrors.spotCount = `A spot must cost at least ${formatCents(MIN_SPOT_PRICE_CENTS)}. Use fewer spots or a higher price.`;
  }
  if (binPriceCents !== undefined && binPriceCents < totalPriceCents) {
    fieldErrors.binPriceCents = `The Buy It Now price must be at least ${formatCents(totalPriceCents)}.`;
  }
  if (Object.keys(fieldErrors).length > 0) {
    throw new InvalidInputError(fieldErrors);
  }
}

export function estimateEarnings(pricing: PricingInput): Estimate {
  assertValidPricing(pricing);
  const { totalPriceCents, spotCount, binPriceCents } = pricing;
  const spotPriceCents = computeSpotPriceCents(totalPriceCents, spotCount);
  return {
    ...computeFeeBreakdown(totalPriceCents),
    spotPriceCents,
    roundingSurplusCents: spotPriceCents * spotCount - totalPriceCents,
    buyItNow: binPriceCents === undefined ? null : computeFeeBreakdown(binPriceCents),
  };
}
