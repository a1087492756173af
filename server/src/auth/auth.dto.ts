import { z } from 'zod';
import { emailSchema, nameSchema, userSchema } from '../users/users.dto.js';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
const MAX_TOKEN_LENGTH = 200;

export const newPasswordSchema = z
  .string('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

export const currentPasswordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, 'That is too long to be your password.');

const emailCodeSchema = z
  .string('Enter the 6-digit code.')
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');

export const signUpSchema = z
  .object({ email: emailSchema, password: newPasswordSchema, name: nameSchema })
  .meta({ id: 'SignUpRequest' });

export const signUpVerificationSchema = z
  .object({ email: emailSchema, code: emailCodeSchema })
  .meta({ id: 'SignUpVerification' });

export const credentialsSchema = z
  .object({ email: emailSchema, password: currentPasswordSchema })
  .meta({ id: 'Credentials' });

export const refreshTokenRequestSchema = z
  .object({ refreshToken: z.string().max(MAX_TOKEN_LENGTH) })
  .meta({ id: 'RefreshTokenRequest' });

export const passwordResetRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'PasswordResetRequest' });

export const passwordResetSchema = z
  .object({ email: emailSchema, code: emailCodeSchema, password: newPasswordSchema })
  .meta({ id: 'PasswordReset' });

export const passwordChangeSchema = z
  .object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChange' });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type SignUpRequest = z.output<typeof signUpSchema>;
export type SignUpVerification = z.output<typeof signUpVerificationSchema>;
export type Credentials = z.output<typeof credentialsSchema>;
export type PasswordReset = z.output<typeof passwordResetSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type Session = z.output<typeof sessionSchema>;
