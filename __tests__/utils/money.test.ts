import fc from 'fast-check';
import {
  formatCents,
  formatCentsForInput,
  parseCents,
  validateAmount,
} from '../../src/utils/money';

it.each([
  ['19.99', 1_999],
  ['12,50', 1_250],
  ['$12.5', 1_250],
  ['1 250,50', 125_050],
  ['1\u202f250,50\u00a0$', 125_050],
  ['1,250.50', 125_050],
  ['1.250,50', 125_050],
  ['1,250', 125_000],
  [' 50 CAD ', 5_000],
  ['US$50.', 5_000],
  ['.5', 50],
  ['５０', 5_000],
])('reads %j as %i cents', (text, expectedCents) => {
  expect(parseCents(text)).toBe(expectedCents);
});

it.each([
  '12.505',
  '1.250',
  '0,250',
  '12 50',
  '1,25,0',
  '-5',
  '1e3',
  '.',
  '$',
  'ten',
  '9'.repeat(20),
])('names the expected format for %j', text => {
  expect(validateAmount(text)).toBe('Use digits with at most two decimals, like 12.50.');
});

it.each([
  [0, '$0.00'],
  [10_000_000, '$100,000.00'],
  [-1_500, '−$15.00'],
])('formats %i cents as %s', (amountCents, expectedText) => {
  expect(formatCents(amountCents)).toBe(expectedText);
});

it.each([formatCents, formatCentsForInput])('reads back any amount written by %p', formatAmount => {
  const property = fc.property(fc.nat(10_000_000), amountCents => {
    expect(parseCents(formatAmount(amountCents))).toBe(amountCents);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
