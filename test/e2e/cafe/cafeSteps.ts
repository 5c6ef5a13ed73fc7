import type { Page } from '@playwright/test';

import { fillFields, getButton } from '../support/locators';

/** Completes the first two steps of the first run, starting on the empty board. */
export async function enterAddressAndHours(page: Page) {
  await getButton(page, 'Set up my café').click();
  await fillFields(page, {
    'Café name': 'Lindenhof',
    'Street and number': 'Karl-Heine-Straße 54',
    Postcode: '04229',
    City: 'leipzig',
  });
  await getButton(page, 'Save and continue').click();
  await fillFields(page, { 'Friday: opens': '7', 'Friday: closes': '17.30' });
  await getButton(page, 'Save and continue').click();
}
