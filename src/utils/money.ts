const dollarFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

const CURRENCY_MARK_PATTERN = /^(?:CAD?|USD?|C)?\s*\$?\s*|\s*\$?\s*(?:CAD?|USD?)?$/gi;

/** Each captures the dollars, with any group separators, and the cents. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1250.50 or 12,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,250.50
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/, // 1 250,50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.250,50
];

export function formatCents(amountCents: number): string {
  return `${amountCents < 0 ? '−' : ''}$${dollarFormat.format(Math.abs(amountCents) / 100)}`;
}

/** The text to put in an amount field. */
export function formatCentsForInput(amountCents: number): string {
  return (amountCents / 100).toFixed(2);
}

/** Reads an amount in English or French notation. Returns null for invalid or ambiguous text. */
export function parseCents(text: string): number | null {
  const amountText = text.normalize('NFKC').trim().replace(CURRENCY_MARK_PATTERN, '');
  const match = AMOUNT_PATTERNS.map(pattern => pattern.exec(amountText)).find(Boolean);
  if (!match || !/\d/.test(amountText)) {
    return null;
  }
  const [, dollars = '', cents = ''] = match;
  const amountCents = Number(dollars.replace(/\D/g, '') + cents.padEnd(2, '0'));
  return Number.isSafeInteger(amountCents) ? amountCents : null;
}

/** A react-hook-form `validate` rule. */
export function validateAmount(text: string): true | string {
  if (text.trim() === '') {
    return 'Enter an amount.';
  }
  return parseCents(text) !== null || 'Use digits with at most two decimals, like 12.50.';
}
