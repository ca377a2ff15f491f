import { expect, it, vi } from 'vitest';
import { insertBulkListings } from '../support/bulk-listings.js';
import { clock, db } from '../support/test-server.js';
import { createUser, getJson } from '../support/users.js';

const MAX_ROWS_PER_SCAN = 1_500;
const LARGE_TABLE_NAMES = ['listings', 'search_documents', 'search_words'];

const FILTERS = [
  '',
  'category=tickets',
  'q=rookie',
  'q=r',
  'q=mcdavid',
  'q=mcdavd',
  'q=rokie',
  'q=rookie&category=tickets',
];
const URLS = [
  '/home',
  ...['ending_soon', 'newest', 'fullest', 'price'].flatMap(sort =>
    FILTERS.map(filter => `/listings?sort=${sort}&${filter}`),
  ),
];

function listPlanNodes(node) {
  return [node, ...(node.Plans ?? []).flatMap(listPlanNodes)];
}

/** Repeats the statements of one request under EXPLAIN ANALYZE and returns their table scans. */
async function listScans(user, url: string) {
  const querySpy = vi.spyOn(db.$client, 'query');
  await getJson(user, url);
  const statements = [...querySpy.mock.calls];
  querySpy.mockRestore();

  const results = await Promise.all(
    statements.map(([{ text }, values]) =>
      db.$client.query(`explain (analyze, format json) ${text}`, values),
    ),
  );
  return results
    .flatMap(({ rows }) => listPlanNodes(rows[0]['QUERY PLAN'][0].Plan))
    .filter(node => LARGE_TABLE_NAMES.includes(node['Relation Name']))
    .map(node => ({
      type: node['Node Type'],
      rowCount:
        (node['Actual Rows'] + (node['Rows Removed by Filter'] ?? 0)) * node['Actual Loops'],
    }));
}

// One test for every URL, because each test would load the listings again.
it('reads few of 100,000 live listings, through indexes, for the feed, sorts and search', async () => {
  const user = await createUser();
  const now = clock.getCurrentTime();
  await insertBulkListings(db.$client, { sellerId: user.id, listingCount: 100_000, now });

  for (const url of URLS) {
    const scans = await listScans(user, url);
    const slowScans = scans.filter(
      scan => scan.type === 'Seq Scan' || scan.rowCount > MAX_ROWS_PER_SCAN,
    );
    expect.soft(scans, url).not.toEqual([]);
    expect.soft(slowScans, url).toEqual([]);
  }
});
