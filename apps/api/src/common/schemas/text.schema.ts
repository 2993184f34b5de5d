import { z } from 'zod';

/** Trimmed text that PostgreSQL can store: it rejects NUL in text, and lone surrogates in jsonb. */
export function createTextSchema({ min = 0, max }: { min?: number; max: number }) {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((text) => !text.includes('\0'), 'Must not contain a NUL character')
    .refine((text) => !/\p{Surrogate}/u.test(text), 'Must not contain a lone surrogate');
}
