import {
  buildBrowsePage,
  buildHomeFeed,
  buildRecentResult,
  buildSellerProfile,
  buildSellerRating,
} from '../../__tests__/support/discoveryFixtures';
import { buildListing, buildPage, buildWallet } from '../../__tests__/support/fixtures';
import { getControl, getField, getText } from '../support/app';
import type { ScreenDefinition } from '../support/screenStates';

const CATEGORIES_BY_ID = {
  'home-jersey': 'memorabilia',
  'finals-tickets': 'tickets',
  'studio-headphones': 'electronics',
  'balloon-ride': 'experiences',
};
const LISTINGS = [
  ['home-jersey', 'Signed Home Jersey', 800, 44, 50, '2027-01-10T17:43Z'],
  ['finals-tickets', 'Finals Night, 2 Seats', 600, 131, 200, '2027-01-10T20:30Z'],
  ['studio-headphones', 'Studio Headphones', 400, 64, 80, '2027-01-11T02:30Z'],
  ['balloon-ride', 'Sunrise Balloon Ride', 750, 9, 60, '2027-01-11T16:30Z'],
  ['rookie-card', '2019 Rookie Foil #27, Gem Mint 10', 500, 62, 100, '2027-01-12T21:30Z'],
  ['all-star-card', '1987 All-Star #8', 300, 12, 100, '2027-01-16T17:30Z'],
].map(([id, title, spotPriceCents, soldCount, spotCount, endsAt]) =>
  buildListing({
    id,
    title,
    spotPriceCents,
    soldCount,
    spotCount,
    endsAt,
    category: CATEGORIES_BY_ID[id] ?? 'sports_cards',
    thumbnailUrl: `/media/${id}-list.jpg`,
  }),
);
const [jersey, tickets, headphones, balloonRide, rookieCard, allStarCard] = LISTINGS;

const EXTREME_LISTINGS = [
  buildListing({
    title: '1952 Championship Series Game-Worn Home Jersey, Signed by the Entire Team, Frame',
    spotPriceCents: 1_000_000,
    soldCount: 999,
    spotCount: 1_000,
    endsAt: '2027-01-24T16:30Z',
  }),
  jersey,
];
const LONGEST_HANDLE = 'west_coast_memorabil';

function buildResult(
  { id, title, thumbnailUrl, spotCount, spotPriceCents },
  winnerSpot,
  winnerHandle,
) {
  return buildRecentResult({
    id,
    title,
    thumbnailUrl,
    spotCount,
    spotPriceCents,
    winnerSpot,
    winnerHandle,
  });
}

function scrollToText(text: string) {
  return page => getText(page, text).evaluate(element => element.scrollIntoView());
}

export const screens: ScreenDefinition[] = [
  {
    name: 'home',
    route: 'Tabs',
    params: { screen: 'Home' },
    responses: {
      'GET /wallet': buildWallet(),
      'GET /home': buildHomeFeed({
        featured: [rookieCard, balloonRide, jersey, tickets],
        endingSoon: LISTINGS,
        justListed: [balloonRide, allStarCard, headphones],
        almostFull: [jersey, headphones],
      }),
    },
    states: {
      scrolled: { prepare: scrollToText('Almost full') },
      empty: {
        responses: {
          'GET /home': buildHomeFeed(),
          'GET /wallet': buildWallet({ balanceCents: 0 }),
        },
      },
      extremes: {
        responses: {
          'GET /home': buildHomeFeed({ featured: EXTREME_LISTINGS, endingSoon: EXTREME_LISTINGS }),
          'GET /wallet': buildWallet({ balanceCents: 10_000_000 }),
        },
      },
    },
  },
  {
    name: 'browse',
    route: 'Tabs',
    params: { screen: 'Browse' },
    responses: { 'GET /listings': buildBrowsePage(LISTINGS) },
    states: {
      empty: { responses: { 'GET /listings': buildBrowsePage([]) } },
      'nothing-matches': {
        responses: { 'GET /listings': buildBrowsePage([]) },
        prepare: page => getControl(page, 'Memorabilia', 'radio').click(),
      },
      'similar-spellings': {
        responses: { 'GET /listings': buildBrowsePage([jersey], { isApproximate: true }) },
        prepare: page => getField(page, 'Search listings').fill('jersy'),
      },
      'recent-searches': {
        async prepare(page) {
          for (const searchText of ['finals tickets', 'psa 10', 'signed jersey']) {
            await getField(page, 'Search listings').fill(searchText);
            await page.keyboard.press('Enter');
          }
          await getControl(page, 'Clear search').click();
        },
      },
      'sort-sheet': { prepare: page => getControl(page, 'Sort by: Ending soon').click() },
      extremes: {
        responses: {
          'GET /listings': buildBrowsePage(EXTREME_LISTINGS, {
            matchCount: { value: 500, isCapped: true },
          }),
        },
      },
    },
  },
  {
    name: 'watchlist',
    route: 'Watchlist',
    responses: {
      'GET /me/watchlist': buildPage([
        jersey,
        rookieCard,
        { ...tickets, state: 'filled', soldCount: 200 },
        { ...balloonRide, state: 'ended_unfilled' },
      ]),
    },
    states: { empty: { responses: { 'GET /me/watchlist': buildPage([]) } } },
  },
  {
    name: 'recent-results',
    route: 'RecentResults',
    responses: {
      'GET /results': buildPage([
        buildResult(rookieCard, 17, 'maya_k'),
        buildResult(tickets, 142, 'courtside'),
        buildResult(headphones, 3, null),
      ]),
    },
    states: {
      empty: { responses: { 'GET /results': buildPage([]) } },
      extremes: {
        responses: {
          'GET /results': buildPage([buildResult(EXTREME_LISTINGS[0], 1_000, LONGEST_HANDLE)]),
        },
      },
    },
  },
  {
    name: 'seller-profile',
    route: 'SellerProfile',
    params: { userId: 'seller-1' },
    responses: {
      'GET /sellers/seller-1': buildSellerProfile(),
      'GET /sellers/seller-1/listings': buildPage([rookieCard, allStarCard, jersey]),
    },
    states: {
      empty: {
        responses: {
          'GET /sellers/seller-1': buildSellerProfile({
            ratingCount: 0,
            latestRating: null,
            completedSaleCount: 0,
          }),
          'GET /sellers/seller-1/listings': buildPage([]),
        },
      },
      'unshipped-orders': {
        responses: {
          'GET /sellers/seller-1': buildSellerProfile({
            handle: LONGEST_HANDLE,
            unshippedOrderCount: 2,
          }),
        },
      },
    },
  },
  {
    name: 'seller-ratings',
    route: 'SellerRatings',
    params: { userId: 'seller-1' },
    responses: {
      'GET /sellers/seller-1': buildSellerProfile(),
      'GET /sellers/seller-1/ratings': buildPage([
        buildSellerRating(),
        buildSellerRating({
          id: '2',
          stars: 3,
          buyerHandle: LONGEST_HANDLE,
          comment: 'The card is fine, but it took a week to ship.',
        }),
        buildSellerRating({ id: '3', stars: 4, buyerHandle: null, comment: null }),
      ]),
    },
    states: {
      empty: {
        responses: {
          'GET /sellers/seller-1': buildSellerProfile({ ratingCount: 0 }),
          'GET /sellers/seller-1/ratings': buildPage([]),
        },
      },
    },
  },
  {
    name: 'photo-viewer',
    route: 'PhotoViewer',
    params: {
      photoUrls: ['all-star-card', 'rookie-card', 'home-jersey'].map(
        name => `/media/${name}-detail.jpg`,
      ),
      initialIndex: 1,
    },
    states: {
      zoomed: { prepare: page => page.mouse.dblclick(260, 330, { delay: 30 }) },
      error: { params: { photoUrls: ['/media/missing.jpg'], initialIndex: 0 } },
    },
  },
];
