import { z } from 'zod';

import type { Bounds } from '../common/statistics';

/** The message of each issue that a form can raise. Screens translate it. */
export type ValidationCode =
  | 'required'
  | 'tooLong'
  | 'invalidCharacter'
  | 'notANumber'
  | 'notAnInteger'
  | 'outOfRange'
  | 'minAboveMax'
  | 'invalidTime'
  | 'homeBeforeLeave'
  | 'invalidDate'
  | 'endBeforeStart'
  | 'tripTooLong';

/** Zod's error parameter, with `code` checked against ValidationCode. */
export function createIssue(code: ValidationCode, field?: string) {
  return field === undefined ? { error: code } : { error: code, path: [field] };
}

export function createNumberSchema({ min, max }: Bounds) {
  return z
    .number(createIssue('notANumber'))
    .min(min, createIssue('outOfRange'))
    .max(max, createIssue('outOfRange'));
}

export function createIntegerSchema(bounds: Bounds) {
  return createNumberSchema(bounds).int(createIssue('notAnInteger'));
}

export const idSchema = z.uuid();
export const instantSchema = z.iso.datetime();
export const localDateSchema = z.iso.date(createIssue('invalidDate'));
export const localTimeSchema = z.iso.time({ precision: -1, ...createIssue('invalidTime') });
