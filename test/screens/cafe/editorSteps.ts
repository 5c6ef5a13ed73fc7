import { screen, userEvent } from '@testing-library/react-native';

import { buildUser } from '@/test/support/builders';

export const OPERATOR = buildUser({ id: 'operator-1', role: 'operator', cafeId: 'cafe-1' });

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the field's text. */
export async function typeText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
