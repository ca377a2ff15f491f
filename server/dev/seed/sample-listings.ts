import type { ItemName } from './sample-items.js';
import type { Handle } from './sample-members.js';

/** What happens after the draft is saved, in order. */
export type StepName =
  | 'submit'
  | 'reject'
  | 'approve'
  | 'sellSpots'
  | 'watch'
  | 'cancel'
  | 'buyItNow'
  | 'ship'
  | 'dispute'
  | 'deliver'
  | 'rate';

export interface SampleListing {
  itemName: ItemName;
  sellerHandle: Handle;
  ageDays: number;
  stepNames: StepName[];
  durationDays?: number;
  featured?: boolean;
  /** Every spot by default. */
  soldCount?: number;
  testBuyerSpotCount?: number;
  isWonByTestBuyer?: boolean;
  rating?: { stars: number; comment: string };
}

const LIVE: StepName[] = ['submit', 'approve', 'sellSpots'];
const WATCHED: StepName[] = ['submit', 'approve', 'watch', 'sellSpots'];
const SHIPPED: StepName[] = [...LIVE, 'ship'];
const RATED: StepName[] = [...SHIPPED, 'deliver', 'rate'];

type Row = [
  itemName: ItemName,
  sellerHandle: Handle,
  ageDays: number,
  stepNames: StepName[],
  details?: Partial<SampleListing>,
];

// prettier-ignore
const ROWS: Row[] = [
  // Completed sales
  ['signed-football', 'harbor_relics', 27, RATED, { rating: { stars: 5, comment: 'Packed with real care, and the signature is even better in person.' } }],
  ['football-card', 'cardvault', 26, RATED, { rating: { stars: 5, comment: 'Exactly as pictured and shipped the next morning.' } }],
  ['turntable', 'soundandlens', 24, RATED, { rating: { stars: 4, comment: 'Sounds great. The box had a small dent.' } }],
  ['all-star-card', 'cardvault', 22, RATED, { testBuyerSpotCount: 2, rating: { stars: 4, comment: 'Lovely card, well protected.' } }],
  ['soccer-card', 'northern_slabs', 21, RATED, { testBuyerSpotCount: 3, isWonByTestBuyer: true, rating: { stars: 5, comment: 'My first win. It arrived in two days.' } }],
  ['travel-headphones', 'soundandlens', 16, [...LIVE, 'buyItNow', 'ship', 'deliver'], { soldCount: 9 }],

  // Open orders: disputed, overdue, shipped, and awaiting shipment
  ['green-jersey', 'harbor_relics', 13, [...SHIPPED, 'dispute']],
  ['signed-baseball', 'cardvault', 10, LIVE],
  ['vintage-pennant', 'harbor_relics', 4, SHIPPED, { testBuyerSpotCount: 3, isWonByTestBuyer: true }],
  ['soccer-card', 'cardvault', 2, LIVE, { testBuyerSpotCount: 4, isWonByTestBuyer: true }],

  // Closed with refunds: never shipped, unfilled, and cancelled by staff
  ['studio-headphones', 'soundandlens', 23, LIVE, { testBuyerSpotCount: 2 }],
  ['retro-console', 'soundandlens', 9, LIVE, { soldCount: 14, testBuyerSpotCount: 4 }],
  ['festival-tickets', 'front_row', 6, [...LIVE, 'cancel'], { soldCount: 11, testBuyerSpotCount: 1 }],

  // Live in USD
  ['all-star-card', 'cardvault', 3, LIVE, { durationDays: 14, soldCount: 37, featured: true }],
  ['rookie-card', 'cardvault', 4.8, LIVE, { soldCount: 62, testBuyerSpotCount: 2, featured: true }],
  ['home-jersey', 'harbor_relics', 6.97, WATCHED, { soldCount: 44 }],
  ['finals-tickets', 'front_row', 6.85, LIVE, { soldCount: 131, testBuyerSpotCount: 3 }],
  ['studio-headphones', 'soundandlens', 6.6, LIVE, { soldCount: 64 }],
  ['balloon-ride', 'front_row', 1.2, LIVE, { soldCount: 9, featured: true }],
  ['hockey-card', 'cardvault', 5, LIVE, { durationDays: 14, soldCount: 418 }],
  ['mirrorless-camera', 'soundandlens', 2.5, WATCHED, { soldCount: 47, featured: true }],
  ['away-jersey', 'harbor_relics', 3.4, LIVE, { durationDays: 10, soldCount: 39 }],
  ['concert-tickets', 'front_row', 1.8, LIVE, { soldCount: 52 }],
  ['signed-football', 'harbor_relics', 0.9, LIVE, { soldCount: 6 }],
  ['turntable', 'soundandlens', 0.5, LIVE, { durationDays: 10, soldCount: 12 }],
  ['sunset-sail', 'front_row', 0.3, LIVE, { durationDays: 14, soldCount: 4 }],
  ['football-card', 'cardvault', 0.1, LIVE, { soldCount: 5 }],

  // Live in CAD
  ['signed-puck', 'maple_finds', 2, LIVE, { durationDays: 14, soldCount: 17, featured: true }],
  ['hockey-card', 'northern_slabs', 4, LIVE, { soldCount: 563, testBuyerSpotCount: 5, featured: true }],
  ['aurora-cabin', 'maple_finds', 1, WATCHED, { durationDays: 10, soldCount: 28, featured: true }],
  ['hockey-tickets', 'maple_finds', 6.7, LIVE, { soldCount: 74 }],
  ['rookie-card', 'northern_slabs', 5.5, LIVE, { soldCount: 41 }],
  ['retro-console', 'maple_finds', 3, LIVE, { soldCount: 25 }],
  ['ski-weekend', 'maple_finds', 0.2, LIVE, { durationDays: 14, soldCount: 7 }],

  // Not live
  ['retro-console', 'cardvault', 1.5, ['submit', 'reject']],
  ['signed-puck', 'cardvault', 0.4, ['submit']],
  ['green-jersey', 'northern_slabs', 0.2, ['submit']],
  ['ski-weekend', 'front_row', 0.05, ['submit']],
  ['vintage-pennant', 'cardvault', 0.1, []],
];

export const SAMPLE_LISTINGS: SampleListing[] = ROWS.map(
  ([itemName, sellerHandle, ageDays, stepNames, details]) => ({
    itemName,
    sellerHandle,
    ageDays,
    stepNames,
    ...details,
  }),
);
