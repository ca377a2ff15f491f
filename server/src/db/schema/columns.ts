/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builders. */
import { bigint, pgEnum, timestamp } from 'drizzle-orm/pg-core';

export const countryEnum = pgEnum('country', ['CA', 'US']);
export const currencyEnum = pgEnum('currency', ['CAD', 'USD']);

export type Country = (typeof countryEnum.enumValues)[number];
export type Currency = (typeof currencyEnum.enumValues)[number];

export const cents = () => bigint({ mode: 'number' });

export const timestamptz = () => timestamp({ withTimezone: true, precision: 3 });

/** Insertion order, for rows that can share a timestamp. */
export const sequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
