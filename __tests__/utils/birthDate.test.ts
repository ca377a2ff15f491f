import { insertDateSeparator, normalizeBirthDate, parseBirthDate } from '../../src/utils/birthDate';

it.each([
  '04 / 18 / 1994',
  '4/18/1994',
  ' 04-18-1994 ',
  '04181994',
  '1994-04-18',
  '1994/4/18',
  '19940418',
  '1994-04-18T23:30:00-10:00',
  '18.04.1994',
  'April 18th, 1994',
  '18 Apr 1994',
  '０４／１８／１９９４',
])('reads %j as April 18, 1994', text => {
  expect(parseBirthDate(text)).toBe('1994-04-18');
});

it('reads an ambiguous date with the month first', () => {
  expect(parseBirthDate('04/05/1994')).toBe('1994-04-05');
});

it('accepts February 29 in a leap year', () => {
  expect(parseBirthDate('02/29/2000')).toBe('2000-02-29');
});

it.each([
  '',
  '04 / 18',
  '4/18/94',
  '02/29/1999',
  '04/31/1994',
  '13/13/1994',
  '00/10/1994',
  'Smarch 3, 1994',
])('rejects %j', text => {
  expect(parseBirthDate(text)).toBeNull();
});

it.each([
  ['04181994', '04 / 18 / 1994'],
  ['19940418', '1994 / 04 / 18'],
  ['4/18/1994', '4/18/1994'],
])('shows the keys %s as %s', (keys, expectedText) => {
  const text = [...keys].reduce(
    (typedText, key) => insertDateSeparator(typedText, typedText + key),
    '',
  );

  expect(text).toBe(expectedText);
});

it('leaves an edit in the middle of the date as it is', () => {
  expect(insertDateSeparator('04 / 18 / 1994', '04 / 1 / 1994')).toBe('04 / 1 / 1994');
});

it.each([
  ['1994-4-8', '04 / 08 / 1994'],
  ['04 / 1', '04 / 1'],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeBirthDate(text)).toBe(expectedText);
});
