const SEPARATOR = ' / ';
const MONTH_ABBREVIATIONS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** The first that gives a real date applies, so 04/05/1994 is April 5 and 18/04/1994 April 18. */
const DATE_PATTERNS = [
  /^(?<year>\d{4})\W+(?<month>\d\d?)\W+(?<day>\d\d?)(?:t.*)?$/, // 1994-04-18, with or without a time
  /^(?<year>(?:19|20)\d\d)(?<month>\d\d)(?<day>\d\d)$/, // 19940418
  /^(?<month>\d\d)(?<day>\d\d)(?<year>\d{4})$/, // 04181994
  /^(?<month>\d\d?|[a-z]+)\W+(?<day>\d\d?)[a-z]*\W+(?<year>\d{4})$/, // 4/18/1994 or April 18th, 1994
  /^(?<day>\d\d?)[a-z]*\W+(?<month>\d\d?|[a-z]+)\W+(?<year>\d{4})$/, // 18 April 1994
];

/** Text that ends with a complete first or second part. A leading 19 or 20 begins a year. */
const COMPLETE_PART_PATTERN = /^(?:(?!19|20)\d\d|\d{4}|\d+\W+\d\d)$/;

/** Returns the calendar date as YYYY-MM-DD, or null if `text` is not a real date. */
export function parseBirthDate(text: string): string | null {
  const dateText = text.normalize('NFKC').trim().toLowerCase();
  for (const pattern of DATE_PATTERNS) {
    const { year = '', month = '', day = '' } = pattern.exec(dateText)?.groups ?? {};
    const isoDate = `${year}-${toMonthDigits(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
    if (isRealDate(isoDate)) {
      return isoDate;
    }
  }
  return null;
}

/** Rewrites a real date as MM / DD / YYYY, and leaves any other text as it is. */
export function normalizeBirthDate(text: string): string {
  const [year, month, day] = parseBirthDate(text)?.split('-') ?? [];
  return year === undefined ? text : [month, day, year].join(SEPARATOR);
}

/** The number pad has no slash, so a digit typed after a complete part gets one before it. */
export function insertDateSeparator(previousText: string, text: string): string {
  const addedText = text.slice(previousText.length);
  const isDigitAppended = text.startsWith(previousText) && /^\d$/.test(addedText);
  return isDigitAppended && COMPLETE_PART_PATTERN.test(previousText)
    ? previousText + SEPARATOR + addedText
    : text;
}

function toMonthDigits(month: string): string {
  const monthIndex = MONTH_ABBREVIATIONS.indexOf(month.slice(0, 3));
  return monthIndex === -1 ? month : String(monthIndex + 1);
}

/** Uses UTC in both directions, so the phone's time zone has no effect. */
function isRealDate(isoDate: string): boolean {
  const timeMs = Date.parse(`${isoDate}T00:00:00Z`);
  return !Number.isNaN(timeMs) && new Date(timeMs).toISOString().startsWith(isoDate);
}
