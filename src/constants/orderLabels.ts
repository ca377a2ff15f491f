import type { Carrier, DisputeCategory } from '../types/api';

export const CARRIER_LABELS: Record<Carrier, string> = {
  usps: 'USPS',
  ups: 'UPS',
  fedex: 'FedEx',
  dhl: 'DHL',
  canada_post: 'Canada Post',
  purolator: 'Purolator',
  other: 'Other',
  digital: 'Digital',
};

export const DISPUTE_CATEGORY_LABELS: Record<DisputeCategory, string> = {
  not_received: "It hasn't arrived",
  not_as_described: "It's not as described",
  damaged: 'It arrived damaged',
  other: 'Something else',
};
