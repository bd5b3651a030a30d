import { z } from 'zod';

import { fieldLimits } from '../../api/generated/fieldLimits';

const limits = fieldLimits.SignUpRequest;

export const MIN_PASSWORD_LENGTH = limits.password.minLength;
export const CODE_LENGTH = fieldLimits.VerifyEmailRequest.code.maxLength;
export const INVALID_EMAIL_MESSAGE = 'Enter a valid email address.';

const passwordLengthMessage = `Keep the password to ${limits.password.maxLength} characters.`;

export const emailSchema = z
  .string()
  .trim()
  .max(limits.email.maxLength, INVALID_EMAIL_MESSAGE)
  // Deliberately loose: addresses may be international, and the server has the last word.
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE);

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(limits.password.maxLength, passwordLengthMessage);

export const displayNameSchema = z
  .string()
  .trim()
  .min(limits.displayName.minLength, 'Enter your name.')
  .max(
    limits.displayName.maxLength,
    `Keep your name to ${limits.displayName.maxLength} characters.`,
  );

/** A mailed code, which may be pasted with spaces or a hyphen. */
const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/\D/g, ''))
  .length(CODE_LENGTH, `Enter the ${CODE_LENGTH}-digit code.`);

const existingPasswordSchema = z
  .string()
  .min(1, 'Enter your password.')
  .max(limits.password.maxLength, passwordLengthMessage);

export const signInSchema = z.object({ email: emailSchema, password: existingPasswordSchema });

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const verifyEmailSchema = z.object({ code: codeSchema });

export const codeRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export const passwordChangeSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});
