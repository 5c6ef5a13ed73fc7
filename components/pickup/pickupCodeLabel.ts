import type { TFunction } from 'i18next';

/** Separates the digits, so that a screen reader does not read "0472" as a number. */
export function getPickupCodeLabel(pickupCode: string, t: TFunction): string {
  return t('pickup.codeLabel', { digits: [...pickupCode].join(' ') });
}
