const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "1 spot", "1,000 spots". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** `handle` is null once its member has deleted their data. */
export function formatHandle(handle: string | null): string {
  return handle === null ? 'Former member' : `@${handle}`;
}

/** Reads a whole number, with or without group separators. Returns null for any other text. */
export function parseInteger(text: string): number | null {
  const integerText = text.normalize('NFKC').trim();
  return /^(\d{1,9}|\d{1,3}([, ]\d{3}){1,2})$/.test(integerText)
    ? Number(integerText.replace(/\D/g, ''))
    : null;
}
