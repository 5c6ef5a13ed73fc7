import { screen, userEvent } from '@testing-library/react-native';

import { SignInScreen } from '@/screens/auth/SignInScreen';
import { signIn } from '@/services/auth';

import { renderScreen } from '../support/renderScreen';

jest.mock('@/services/auth');

test('Sign in submits the normalized e-mail address', async () => {
  await renderScreen(SignInScreen, { user: null });
  await userEvent.paste(screen.getByLabelText('E-mail'), ' Mia@Example.org ');
  await userEvent.paste(screen.getByLabelText('Password'), 'correct horse');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(jest.mocked(signIn).mock.lastCall?.[0]).toEqual({
    email: 'mia@example.org',
    password: 'correct horse',
  });
});
