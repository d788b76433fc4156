import validator from 'validator';
import { z } from 'zod';

import { countrySchema } from '../http/field-schemas.js';
import { userSchema } from '../users/schemas.js';

// A quoted local part can contain separators and control characters, which are unsafe in headers.
const isEmail = (text: string) =>
  text.isWellFormed() && validator.isEmail(text, { blacklisted_chars: '"' });

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(isEmail, 'expected an email address');

export const signInRequestSchema = z.object({
  email: emailSchema,
  code: z.string().regex(/^\d{6}$/, 'expected 6 digits'),
  country: countrySchema.meta({ description: 'Used only when the sign-in creates a user.' }),
});

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
