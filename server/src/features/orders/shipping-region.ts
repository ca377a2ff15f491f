import type { Country } from '../../db/schema/columns.js';
import type { ListingRow } from '../../db/schema/listings.js';

export function isDigital(listing: Pick<ListingRow, 'shippingRegion'>): boolean {
  return listing.shippingRegion === 'digital';
}

export function getShippingCountries({
  shippingRegion,
  currency,
}: Pick<ListingRow, 'shippingRegion' | 'currency'>): Country[] {
  switch (shippingRegion) {
    case 'domestic':
      return currency === 'CAD' ? ['CA'] : ['US'];
    case 'canada_and_us':
      return ['CA', 'US'];
    case 'digital':
      return [];
  }
}

/** What the buyer has to give, for use in messages. */
export function getAddressNoun(listing: Pick<ListingRow, 'shippingRegion'>): string {
  return isDigital(listing) ? 'delivery email' : 'shipping address';
}
