import type { Address } from '../../src/db/schema/accounts.js';
import type { Country } from '../../src/db/schema/columns.js';

interface SampleMember {
  country: Country;
  /** The local part of the email. It defaults to the handle. */
  login?: string;
}

const members = {
  courtside: { country: 'US', login: 'buyer' },
  cardvault: { country: 'US', login: 'seller' },
  spotlot_staff: { country: 'US', login: 'reviewer' },
  blueline: { country: 'CA', login: 'buyer-ca' },
  harbor_relics: { country: 'US' },
  soundandlens: { country: 'US' },
  front_row: { country: 'US' },
  northern_slabs: { country: 'CA' },
  maple_finds: { country: 'CA' },
  foil_fan: { country: 'US' },
  ninth_inning: { country: 'US' },
  mint_hunter: { country: 'US' },
  wax_pack: { country: 'US' },
  top_shelf: { country: 'CA' },
  hat_trick: { country: 'CA' },
} satisfies Record<string, SampleMember>;

export type Handle = keyof typeof members;

export const SAMPLE_MEMBERS: Record<Handle, SampleMember> = members;

export const TEST_BUYER_HANDLES: Record<Country, Handle> = { US: 'courtside', CA: 'blueline' };

export const OTHER_BUYER_HANDLES: Record<Country, Handle[]> = {
  US: ['foil_fan', 'ninth_inning', 'mint_hunter', 'wax_pack'],
  CA: ['top_shelf', 'hat_trick'],
};

const SAMPLE_STREET = { recipientName: 'Sample Recipient', line1: '100 Example Street' };

export const SAMPLE_ADDRESSES: Record<Country, Address> = {
  US: { ...SAMPLE_STREET, city: 'Portland', region: 'OR', postalCode: '97205', country: 'US' },
  CA: { ...SAMPLE_STREET, city: 'Ottawa', region: 'ON', postalCode: 'K1A 0B1', country: 'CA' },
};
