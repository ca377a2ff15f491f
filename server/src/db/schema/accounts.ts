import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { countryEnum, currencyEnum, timestamptz, type Country } from './columns.js';

export interface Address {
  recipientName: string;
  line1: string;
  line2?: string;
  city: string;
  region: string;
  postalCode: string;
  country: Country;
}

export interface DeviceDetails {
  model?: string;
  systemName?: string;
  systemVersion?: string;
  appVersion?: string;
}

/** The personal columns are null once `deletedAt` is set. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    handle: text(),
    email: text(),
    passwordHash: text(),
    dob: date({ mode: 'string' }),
    address: jsonb().$type<Address>(),
    country: countryEnum().notNull(),
    currency: currencyEnum().notNull(),
    isReviewer: boolean().notNull().default(false),
    isEmailEnabled: boolean().notNull().default(true),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    selfExcludedUntil: timestamptz(),
    /** Not null while the member is suspended. */
    suspensionReason: text(),
    deletedAt: timestamptz(),
    createdAt: timestamptz().notNull(),
  },
  // With expression indexes, changing these columns takes no lock that blocks foreign key checks.
  table => [
    uniqueIndex('users_email_key').on(sql`lower(${table.email})`),
    uniqueIndex('users_handle_key').on(sql`lower(${table.handle})`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    device: jsonb().$type<DeviceDetails>(),
    expiresAt: timestamptz().notNull(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    index('sessions_user_index').on(table.userId),
    index('sessions_expiry_index').on(table.expiresAt),
  ],
);

/** Has a row for every requested email, with or without an account, so both take the same time. */
export const passwordResets = pgTable(
  'password_resets',
  {
    emailHash: text().primaryKey(),
    codeHash: text().notNull(),
    failedAttemptCount: integer().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  table => [index('password_resets_expiry_index').on(table.expiresAt)],
);

/** Refuses sign-ups with the email of the deleted account `userId` while that is restricted. */
export const signupBlocks = pgTable(
  'signup_blocks',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    emailHash: text().notNull(),
  },
  table => [index('signup_blocks_email_index').on(table.emailHash)],
);

export type UserRow = typeof users.$inferSelect;
