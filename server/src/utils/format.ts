const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** A member sees one currency only, so CAD and USD both use the plain dollar sign. */
export function formatCents(amountCents: number): string {
  return dollarFormat.format(amountCents / 100);
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
