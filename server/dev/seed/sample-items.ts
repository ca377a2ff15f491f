import type { ListingInput } from '../../src/features/listings/input-schemas.js';

type SampleItem = Pick<
  ListingInput,
  'title' | 'category' | 'condition' | 'totalPriceCents' | 'spotCount' | 'description'
>;

export type ItemName = keyof typeof SAMPLE_ITEMS;

/** An item's photos are the files in photos/ whose names start with its key. */
export const SAMPLE_ITEMS = {
  'rookie-card': {
    title: '2019 Rookie Foil #27, Gem Mint 10',
    category: 'sports_cards',
    condition: 'Graded',
    totalPriceCents: 50_000,
    spotCount: 100,
    description:
      'Sharp corners, clean surface and perfect centering. Sealed in its case and shipped with tracking.',
  },
  'all-star-card': {
    title: '1987 All-Star #8, Mint 9',
    category: 'sports_cards',
    condition: 'Graded',
    totalPriceCents: 24_000,
    spotCount: 40,
    description:
      'From the Diamond set, with bright colour and no print lines. The case has no scratches.',
  },
  'hockey-card': {
    title: '2015 Ice Debut #97, Gem Mint 10',
    category: 'sports_cards',
    condition: 'Graded',
    totalPriceCents: 200_000,
    spotCount: 1_000,
    description:
      'The key card of the North series. Kept out of the light since grading, and shipped insured.',
  },
  'football-card': {
    title: '2020 Gridiron MVP #12, Gold Edition',
    category: 'sports_cards',
    condition: 'Graded',
    totalPriceCents: 36_000,
    spotCount: 60,
    description: 'A gold parallel graded Gem Mint 10. Ships in a padded box.',
  },
  'soccer-card': {
    title: '2022 World Stage Captain #10',
    category: 'sports_cards',
    condition: 'Graded',
    totalPriceCents: 18_000,
    spotCount: 30,
    description: 'Graded Gem Mint 10 straight from the pack. Full foil border with no edge wear.',
  },
  'home-jersey': {
    title: 'Signed Home Jersey',
    category: 'memorabilia',
    condition: 'Like new',
    totalPriceCents: 40_000,
    spotCount: 50,
    description:
      'Harbor home jersey, size L, signed below the number in gold paint pen. Certificate of authenticity included.',
  },
  'away-jersey': {
    title: 'Signed Away Jersey',
    category: 'memorabilia',
    condition: 'Like new',
    totalPriceCents: 35_000,
    spotCount: 50,
    description: 'Harbor away jersey, size XL, with stitched numbers. Never worn.',
  },
  'green-jersey': {
    title: 'Signed Heritage Jersey',
    category: 'memorabilia',
    condition: 'New',
    totalPriceCents: 30_000,
    spotCount: 40,
    description: 'The green heritage night jersey, size M, signed and still tagged.',
  },
  'signed-baseball': {
    title: 'Signed Opening Day Baseball',
    category: 'memorabilia',
    condition: 'Excellent',
    totalPriceCents: 15_000,
    spotCount: 25,
    description: 'Signed in blue ink across the sweet spot. Comes in a UV-safe display cube.',
  },
  'signed-puck': {
    title: 'Signed Montréal Playoff Puck',
    category: 'memorabilia',
    condition: 'Excellent',
    totalPriceCents: 12_000,
    spotCount: 20,
    description: 'An official game puck signed in gold, with its hologram and stand.',
  },
  'signed-football': {
    title: 'Signed Championship Football',
    category: 'memorabilia',
    condition: 'Very good',
    totalPriceCents: 32_000,
    spotCount: 40,
    description: 'A full-size leather ball signed by the starting quarterback. Holds air well.',
  },
  'vintage-pennant': {
    title: '1968 Champions Pennant',
    category: 'memorabilia',
    condition: 'Good',
    totalPriceCents: 10_000,
    spotCount: 20,
    description:
      'Original felt, 29 inches long. Both ties are intact, with one pinhole at the tip.',
  },
  'finals-tickets': {
    title: 'Finals Night, 2 Seats',
    category: 'tickets',
    condition: 'Mobile transfer',
    totalPriceCents: 120_000,
    spotCount: 200,
    description:
      'Two seats together in section 104, row A. Transferred to your email on the day of the result.',
  },
  'concert-tickets': {
    title: 'Arena Tour, 2 Front Seats',
    category: 'tickets',
    condition: 'Mobile transfer',
    totalPriceCents: 60_000,
    spotCount: 120,
    description: 'Section 104, row A, seats 11 and 12, with a clear view of the stage.',
  },
  'hockey-tickets': {
    title: 'Rinkside Pair, Saturday Night',
    category: 'tickets',
    condition: 'Mobile transfer',
    totalPriceCents: 54_000,
    spotCount: 90,
    description: 'Two seats on the glass beside the home bench, with lounge access.',
  },
  'festival-tickets': {
    title: 'Jazz Week, 2 Reserved Seats',
    category: 'tickets',
    condition: 'Mobile transfer',
    totalPriceCents: 28_000,
    spotCount: 56,
    description: 'Reserved seats for every evening show on the main stage.',
  },
  'studio-headphones': {
    title: 'Studio Headphones',
    category: 'electronics',
    condition: 'New',
    totalPriceCents: 32_000,
    spotCount: 80,
    description:
      'Closed-back wireless headphones with 40 hours of battery. Sealed, with the receipt.',
  },
  'travel-headphones': {
    title: 'Travel Headphones',
    category: 'electronics',
    condition: 'Like new',
    totalPriceCents: 17_000,
    spotCount: 34,
    description: 'Noise cancelling and foldable. Used on two flights; case and cable included.',
  },
  'mirrorless-camera': {
    title: 'Mirrorless Camera with 35 mm Lens',
    category: 'electronics',
    condition: 'Like new',
    totalPriceCents: 110_000,
    spotCount: 110,
    description:
      '26 megapixels and under 900 shutter actuations. Two batteries, strap and box included.',
  },
  'retro-console': {
    title: 'Retro Handheld Console',
    category: 'electronics',
    condition: 'Refurbished',
    totalPriceCents: 16_000,
    spotCount: 32,
    description: 'Restored with a backlit screen, new buttons and USB-C charging.',
  },
  turntable: {
    title: 'Walnut Belt-Drive Turntable',
    category: 'electronics',
    condition: 'Open box',
    totalPriceCents: 45_000,
    spotCount: 75,
    description:
      'Solid walnut base, built-in preamp and a new stylus. Ships in its original packing.',
  },
  'balloon-ride': {
    title: 'Sunrise Balloon Ride',
    category: 'experiences',
    condition: 'Voucher',
    totalPriceCents: 45_000,
    spotCount: 60,
    description:
      'A one-hour flight for two over wine country, with breakfast after landing. Valid for a year.',
  },
  'aurora-cabin': {
    title: 'Two Nights in an Aurora Cabin',
    category: 'experiences',
    condition: 'Voucher',
    totalPriceCents: 90_000,
    spotCount: 100,
    description:
      'A glass-fronted cabin for two with a wood stove and sauna. Travel is not included.',
  },
  'sunset-sail': {
    title: 'Private Sunset Sail for Four',
    category: 'experiences',
    condition: 'Voucher',
    totalPriceCents: 38_000,
    spotCount: 38,
    description:
      'Three hours on a 34-foot sloop with a skipper. Book any evening from May to September.',
  },
  'ski-weekend': {
    title: 'Ski Weekend for Two',
    category: 'experiences',
    condition: 'Voucher',
    totalPriceCents: 84_000,
    spotCount: 120,
    description: 'Two nights beside the gondola, with lift passes and rentals. Valid all season.',
  },
} satisfies Record<string, SampleItem>;
