import { z } from 'zod';
import {
  countrySchema,
  createTextSchema,
  currencySchema,
  emailSchema,
} from '../../http/validation.js';
import { addressSchema } from './address-schema.js';

const PASSWORD_LENGTH_MESSAGE = 'Use 8 to 128 characters.';

export const newPasswordSchema = z
  .string(PASSWORD_LENGTH_MESSAGE)
  .min(8, PASSWORD_LENGTH_MESSAGE)
  .max(128, PASSWORD_LENGTH_MESSAGE);

export const currentPasswordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(128, PASSWORD_LENGTH_MESSAGE);

const deviceSchema = z
  .object({
    model: createTextSchema(100),
    systemName: createTextSchema(100),
    systemVersion: createTextSchema(100),
    appVersion: createTextSchema(100),
  })
  .partial()
  .meta({ id: 'DeviceDetails' });

export const signUpSchema = z
  .object({
    email: emailSchema,
    password: newPasswordSchema,
    dob: z.iso
      .date('Enter a real date of birth.')
      .refine(dob => dob >= '1900-01-01', 'Enter a year from 1900 on.'),
    country: z.string('Choose your country.').trim().toUpperCase().min(1, 'Choose your country.'),
    device: deviceSchema.optional(),
  })
  .meta({ id: 'SignUpInput' });

export const signInSchema = z
  .object({ email: emailSchema, password: currentPasswordSchema, device: deviceSchema.optional() })
  .meta({ id: 'SignInInput' });

export const publicUserSchema = z
  .object({
    id: z.string(),
    handle: z.string().nullable().meta({ description: 'Null after data deletion' }),
    ratingAvg: z.number().meta({ description: '0 until the first rating' }),
    ratingCount: z.int(),
    createdAt: z.date(),
  })
  .meta({ id: 'PublicUser' });

export const userSchema = z
  .object({
    ...publicUserSchema.shape,
    handle: z.string(),
    email: z.string(),
    dob: z.string(),
    country: countrySchema,
    currency: currencySchema,
    isReviewer: z.boolean(),
    isEmailEnabled: z.boolean(),
    address: z.union([addressSchema, z.null()]),
    selfExcludedUntil: z.date().nullable(),
    suspensionReason: z.string().nullable(),
  })
  .meta({ id: 'User' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type SignUpInput = z.infer<typeof signUpSchema>;
export type SignInInput = z.infer<typeof signInSchema>;
export type PublicUser = z.infer<typeof publicUserSchema>;
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
