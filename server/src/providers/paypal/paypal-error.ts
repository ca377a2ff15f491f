import { z } from 'zod';
import { findLink, linksSchema } from './schemas.js';

const errorDetailSchema = z.object({
  issue: z.string().optional(),
  description: z.string().optional(),
  field: z.string().optional(),
  /** On a duplicate payout, the original batch. */
  link: z.array(z.object({ href: z.string() })).default([]),
});

const errorBodySchema = z
  .object({ name: z.string(), details: z.array(errorDetailSchema).default([]), links: linksSchema })
  .catch({ name: 'UNKNOWN_ERROR', details: [], links: [] });

/** A response outside 2xx. It keeps none of the request's values, because errors are logged. */
export class PayPalError extends Error {
  readonly responseStatus: number;
  readonly errorName: string;
  readonly detail: z.output<typeof errorDetailSchema> | undefined;
  readonly payerActionUrl: string | undefined;

  constructor(path: string, response: Response, body: unknown) {
    const { name, details, links } = errorBodySchema.parse(body);
    const debugId = response.headers.get('paypal-debug-id');
    super(`PayPal answered ${path} with ${response.status} ${name}, debug id ${debugId}`);
    this.responseStatus = response.status;
    this.errorName = name;
    this.detail = details[0];
    this.payerActionUrl = findLink(links, 'payer-action');
  }
}

export function isPayPalError(error: unknown, ...statuses: number[]): error is PayPalError {
  return error instanceof PayPalError && statuses.includes(error.responseStatus);
}
