import { z } from 'zod';
import {
  countrySchema,
  createTextSchema,
  currencySchema,
  emailSchema,
} from '../../http/validation.js';
import { addressSchema } from './address-schema.js';

const PASSWORD_LENGTH_MESSAGE = 'Use 8 to 128 characters.';
const HANDLE_MESSAGE = 'Use 3 to 20 letters, digits or underscores.';
const RESET_CODE_MESSAGE = 'Enter the 6-digit code.';

const newPasswordSchema = z
  .string(PASSWORD_LENGTH_MESSAGE)
  .min(8, PASSWORD_LENGTH_MESSAGE)
  .max(128, PASSWORD_LENGTH_MESSAGE);

const currentPasswordSchema = z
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

export const userChangesSchema = z
  .object({
    handle: z
      .string(HANDLE_MESSAGE)
      .trim()
      .regex(/^\w{3,20}$/, HANDLE_MESSAGE),
    isEmailEnabled: z.boolean('Choose on or off.'),
  })
  .partial()
  .meta({ id: 'UserChanges' });

export const passwordChangeSchema = z
  .object({ password: currentPasswordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChangeInput' });

export const resetRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'ResetRequestInput' });

export const resetCodeSchema = z
  .object({
    email: emailSchema,
    code: z
      .string(RESET_CODE_MESSAGE)
      .overwrite(code => code.normalize('NFKC').replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/, RESET_CODE_MESSAGE)
      .meta({ description: 'Spaces and dashes are ignored' }),
  })
  .meta({ id: 'ResetCodeInput' });

export const passwordResetSchema = z
  .object({ ...resetCodeSchema.shape, password: newPasswordSchema })
  .meta({ id: 'PasswordResetInput' });

export const supportDetailsSchema = z.object({ email: z.string() }).meta({ id: 'SupportDetails' });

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
export type UserChanges = z.infer<typeof userChangesSchema>;
export type PasswordChangeInput = z.infer<typeof passwordChangeSchema>;
export type ResetCodeInput = z.infer<typeof resetCodeSchema>;
export type PasswordResetInput = z.infer<typeof passwordResetSchema>;
export type PublicUser = z.infer<typeof publicUserSchema>;
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
