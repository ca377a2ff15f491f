import { z } from 'zod';
import type { PaymentReversal } from '../payment-provider.js';

const DECIMAL_PATTERN = /^-?(\d+)(?:\.(\d{1,2}))?$/;

/** Reads a decimal string as cents. It drops the sign, since a reversal's amount can be negative. */
export const centsSchema = z
  .string()
  .regex(DECIMAL_PATTERN)
  .transform(value => {
    const [, dollars = '', cents = ''] = DECIMAL_PATTERN.exec(value) ?? [];
    return Number(dollars + cents.padEnd(2, '0'));
  });

export const linksSchema = z.array(z.object({ rel: z.string(), href: z.string() })).default([]);

export const refundSchema = z.object({
  id: z.string(),
  status: z.string().default('COMPLETED'),
  amount: z.object({ value: centsSchema }),
  links: linksSchema,
});

export function formatDecimal(amountCents: number): string {
  return (amountCents / 100).toFixed(2);
}

export function findLink(links: z.output<typeof linksSchema>, rel: string): string | undefined {
  return links.find(link => link.rel === rel)?.href;
}

/** Only a link's id is used, so that requests go to the configured host and no other. */
export function getLinkedId(href: string): string {
  const { pathname } = new URL(href);
  return pathname.slice(pathname.lastIndexOf('/') + 1);
}

export function convertRefunds(refunds: z.output<typeof refundSchema>[]): PaymentReversal[] {
  return refunds
    .filter(refund => refund.status === 'COMPLETED')
    .map(refund => ({ reversalId: refund.id, amountCents: refund.amount.value }));
}
