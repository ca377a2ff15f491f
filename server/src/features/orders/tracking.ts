import type { Carrier } from '../../db/schema/orders.js';

const TRACKING_URL_PREFIXES: Partial<Record<Carrier, string>> = {
  usps: 'https://tools.usps.com/go/TrackConfirmAction?tLabels=',
  ups: 'https://wwwapps.ups.com/WebTracking/track?track=yes&trackNums=',
  fedex: 'https://www.fedex.com/apps/fedextrack/?tracknumbers=',
  dhl: 'https://www.dhl.com/en/express/tracking.html?brand=DHL&AWB=',
  canada_post: 'https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor=',
  purolator: 'https://www.purolator.com/en/shipping/tracker?searchValue=',
};

/** Spaces, dashes, and the invisible characters that come with text copied from a web page. */
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}]/gu;
const TRACKING_NUMBER_PATTERN = /^[A-Z0-9]{4,40}$/;

/**
 * Returns null when `text` cannot be a tracking number. It validates no check digit, because
 * carriers add formats.
 */
export function normalizeTrackingNumber(text: string): string | null {
  const trackingNo = text.replace(SEPARATOR_PATTERN, '').toUpperCase();
  return TRACKING_NUMBER_PATTERN.test(trackingNo) ? trackingNo : null;
}

export function getTrackingUrl(carrier: Carrier, trackingNo: string): string | null {
  const prefix = TRACKING_URL_PREFIXES[carrier];
  return prefix ? prefix + trackingNo : null;
}
