import { z } from 'zod';
import { LANGUAGES } from '../../common/language.js';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const magicLinkRequestSchema = z
  .object({ email: emailSchema, language: z.enum(LANGUAGES) })
  .meta({ id: 'MagicLinkRequest' });

export const verifyRequestSchema = z
  .object({ token: z.string().min(1).max(256) })
  .meta({ id: 'VerifyRequest' });

const userSchema = z.object({ id: z.uuid(), email: z.string() }).meta({ id: 'User' });

export const signInResultSchema = z
  .object({ sessionToken: z.string(), user: userSchema })
  .meta({ id: 'SignInResult' });

export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
