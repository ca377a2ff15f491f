const EARNINGS_PERCENT = 87;
const PROCESSING_FEE_PERCENT = 3;

interface FeeBreakdown {
  priceCents: number;
  platformFeeCents: number;
  processingFeeCents: number;
  earningsCents: number;
}

export function computeSpotPriceCents(totalPriceCents: number, spotCount: number): number {
  return Math.ceil(totalPriceCents / spotCount);
}

/** The 10% platform fee absorbs the rounding, so the three lines always add up to `priceCents`. */
export function computeFeeBreakdown(priceCents: number): FeeBreakdown {
  const earningsCents = Math.floor((priceCents * EARNINGS_PERCENT) / 100);
  const processingFeeCents = Math.round((priceCents * PROCESSING_FEE_PERCENT) / 100);
  const platformFeeCents = priceCents - earningsCents - processingFeeCents;
  return { priceCents, platformFeeCents, processingFeeCents, earningsCents };
}
