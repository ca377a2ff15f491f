import { offlineCacheSlice } from '../../src/store/offlineCacheSlice';

function storeResponses(payloads, isPersisted = true) {
  const actions = payloads.map((payload, index) => ({
    type: 'api/executeQuery/fulfilled',
    payload,
    meta: {
      requestId: `request-${index}`,
      requestStatus: 'fulfilled',
      arg: { queryCacheKey: `key-${index}`, endpointName: 'getListing' },
      baseQueryMeta: { isPersisted },
    },
  }));
  return actions.reduce(offlineCacheSlice.reducer, undefined).entries;
}

it('keeps the 30 most recent responses', () => {
  const entries = storeResponses(Array(31).fill({}));

  expect([entries.length, entries[0].cacheKey, entries[29].cacheKey]).toEqual([
    30,
    'key-30',
    'key-1',
  ]);
});

it('drops the oldest responses beyond 400,000 characters', () => {
  const entries = storeResponses(Array(3).fill({ text: 'x'.repeat(150_000) }));

  expect(entries.map(entry => entry.cacheKey)).toEqual(['key-2', 'key-1']);
});

it('keeps only the first page of a paged list', () => {
  const [entry] = storeResponses([{ pages: ['first', 'second'], pageParams: [1, 2] }]);

  expect(JSON.parse(entry.json)).toEqual({ pages: ['first'], pageParams: [1] });
});

it('ignores a response that is not marked for storage', () => {
  expect(storeResponses([{}], false)).toEqual([]);
});
