import { z } from 'zod/v3';

import { collapseWhitespace } from '../text';
import type { ErrorReason } from './errorReasons';

/** Schema messages are reason codes, so that a form and the server report a rule identically. */
export function withReason(reason: ErrorReason): { message: string } {
  return { message: reason };
}

/** A Firestore document id. Slashes and the reserved `__name__` form are excluded. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Epoch milliseconds before the year 2100. */
export const instantSchema = z.number().int().min(0).max(Date.UTC(2100, 0));

export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

interface TextRules {
  maxLength: number;
  tooLong: ErrorReason;
  /** Omit to allow empty text. */
  missing?: ErrorReason;
}

/** Single-line text. Whitespace is collapsed before the length is checked. */
export function createTextSchema(rules: TextRules): z.ZodType<string> {
  const bounded = z.string().max(rules.maxLength, withReason(rules.tooLong));
  return z
    .string()
    .transform(collapseWhitespace)
    .pipe(rules.missing ? bounded.min(1, withReason(rules.missing)) : bounded);
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, withReason('email_invalid'))
  .pipe(z.string().email(withReason('email_invalid')));
