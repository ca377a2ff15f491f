import type pg from 'pg';

// `translate` turns a number into a word, which gives each listing one of 20,000 player names.
const INSERT_LISTINGS_SQL = `
  insert into listings (
    seller_id, title, category, condition, description, photo_urls, total_price_cents, spot_count,
    spot_price_cents, bin_price_cents, currency, duration_days, shipping_region, state, featured,
    sold_count, created_at, live_at, ends_at, expiry_due_at)
  select $1,
    concat_ws(' ',
      (array['rookie', 'signed', 'vintage'])[1 + number % 3],
      case when number % 4999 = 0 then 'mcdavid' end,
      translate(left(md5((number % 20000)::text), 8), '0123456789', 'hilmnorstu'),
      number % 300),
    (enum_range(null::category))[1 + number % 5], 'Graded', 'sharp corners', '{}',
    spot_price_cents * 100, 100, spot_price_cents, spot_price_cents * 120,
    (case when number % 7 = 0 then 'CAD' else 'USD' end)::currency, 14, 'domestic', 'live',
    number % 997 = 0, number % 97, live_at, live_at, ends_at, ends_at
  from generate_series(1, $2::integer) as number,
    lateral (select
      100 + number % 4903 as spot_price_cents,
      $3::timestamptz - number * interval '1 second' as live_at,
      $3::timestamptz + (3600 + number::bigint * 7919 % 1000003) * interval '1 second' as ends_at
    ) as generated`;

// The generated text has no capitals, accents or punctuation, so splitting at spaces is enough.
const INDEX_LISTINGS_SQL = `
  insert into search_documents (listing_id, lexemes)
  select id, array_to_tsvector(
    string_to_array(concat(title, ' ', description, ' @', currency, ' @', category), ' '))
  from listings where state = 'live'
  on conflict do nothing;

  insert into search_words (word, expires_at)
  select word, (select max(ends_at) from listings)
  from ts_stat('select lexemes from search_documents') where word ~ '^[a-z]{4,}$'
  on conflict do nothing`;

/** Inserts searchable live listings by SQL. "rookie" is in 1 of 3 and "mcdavid" in 1 of 4,999. */
export async function insertBulkListings(
  pool: pg.Pool,
  { sellerId, listingCount, now }: { sellerId: string; listingCount: number; now: Date },
) {
  await pool.query(INSERT_LISTINGS_SQL, [sellerId, listingCount, now]);
  await indexBulkListings(pool);
  await pool.query('vacuum analyze listings, search_documents, search_words');
}

/** Makes every live listing searchable. Their text must be lower-case words without punctuation. */
export async function indexBulkListings(pool: pg.Pool) {
  await pool.query(INDEX_LISTINGS_SQL);
}
