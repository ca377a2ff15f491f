import { z } from 'zod';

export const PAGE_SIZE = 20;
const MAX_PAGE = 500;
const PAGE_MESSAGE = `The page must be from 1 to ${MAX_PAGE}.`;

export interface Page<Item> {
  items: Item[];
  nextPage: number | null;
}

interface OrderedQuery<PageQuery> {
  limit(rowCount: number): { offset(rowCount: number): PageQuery };
}

export const pageQuerySchema = z.object({
  page: z.coerce
    .number(PAGE_MESSAGE)
    .int(PAGE_MESSAGE)
    .min(1, PAGE_MESSAGE)
    .max(MAX_PAGE, PAGE_MESSAGE)
    .default(1),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextPage: z.ZodNullable<z.ZodInt> }> {
  return z.object({ items: z.array(itemSchema), nextPage: z.int().nullable() });
}

export async function fetchPage<Row>(
  query: OrderedQuery<PromiseLike<Row[]>>,
  page: number,
): Promise<Page<Row>> {
  return toPage(await limitToPage(query, page), page);
}

/**
 * For a subquery that reads indexed columns only: the rows of earlier pages are then skipped inside
 * the index, instead of being fetched and joined. Pass the outer query's rows to `toPage`.
 */
export function limitToPage<PageQuery>(query: OrderedQuery<PageQuery>, page: number): PageQuery {
  // The extra row tells whether another page exists.
  return query.limit(PAGE_SIZE + 1).offset((page - 1) * PAGE_SIZE);
}

export function toPage<Row>(rows: Row[], page: number): Page<Row> {
  const hasNextPage = rows.length > PAGE_SIZE && page < MAX_PAGE;
  return { items: rows.slice(0, PAGE_SIZE), nextPage: hasNextPage ? page + 1 : null };
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), nextPage: page.nextPage };
}
