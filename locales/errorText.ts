import type { TFunction } from 'i18next';

import type { ErrorReason } from '@/lib/api/errorReasons';
import { RequestError } from '@/lib/api/requestError';

import { en } from './en';

export function isErrorReason(value: unknown): value is ErrorReason {
  return typeof value === 'string' && Object.hasOwn(en.errors, value);
}

/** Returns the user-facing text for anything that a service throws. */
export function getErrorText(error: unknown, t: TFunction): string {
  if (!(error instanceof RequestError)) return t('errors.unknown');
  return t(`errors.${error.reason}`, { replace: error.params });
}

/** Returns the user-facing text for a schema message, which is a reason code. */
export function getFieldErrorText(message: string | undefined, t: TFunction): string | undefined {
  if (message === undefined) return undefined;
  return t(`errors.${isErrorReason(message) ? message : 'invalid_request'}`);
}
