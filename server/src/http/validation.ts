import { z } from 'zod';
import { countryEnum, currencyEnum } from '../db/schema/columns.js';
import { formatCents } from '../utils/format.js';
import { InvalidInputError } from './errors.js';

export const idParamsSchema = z.object({ id: z.guid('The id is not valid.').toLowerCase() });

export const countrySchema = z.enum(countryEnum.enumValues).meta({ id: 'Country' });

export const currencySchema = z.enum(currencyEnum.enumValues).meta({ id: 'Currency' });

export const emailSchema = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254, { error: 'Use at most 254 characters.', abort: true })
  .check(z.email('Enter a valid email address.'));

export const reasonSchema = createRequiredTextSchema(500, 'Enter a reason.');

export const reasonInputSchema = z.object({ reason: reasonSchema }).meta({ id: 'ReasonInput' });

/** Trimmed text that PostgreSQL can store. It may be empty. */
export function createTextSchema(maxLength: number, missingMessage = 'Enter text.'): z.ZodString {
  return z
    .string(missingMessage)
    .trim()
    .normalize('NFC')
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`)
    .refine(
      text => text.isWellFormed() && !text.includes('\0'),
      'Remove the unreadable characters.',
    );
}

export function createRequiredTextSchema(maxLength: number, missingMessage: string): z.ZodString {
  return createTextSchema(maxLength, missingMessage).min(1, missingMessage);
}

export function createCentsSchema(minCents: number, maxCents: number): z.ZodInt {
  const message = `Enter an amount from ${formatCents(minCents)} to ${formatCents(maxCents)}.`;
  return z.int(message).min(minCents, message).max(maxCents, message);
}

/** Throws an `InvalidInputError` with the first message of each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fieldErrors: Record<string, string> = {};
  for (const issue of result.error.issues) {
    fieldErrors[String(issue.path[0] ?? 'body')] ??= issue.message;
  }
  throw new InvalidInputError(fieldErrors);
}
