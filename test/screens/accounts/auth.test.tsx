import { screen, userEvent } from '@testing-library/react-native';

import { RequestError } from '@/lib/api/requestError';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { createAuthUser, requestPasswordReset, signIn } from '@/services/auth';

import { renderScreen } from '../support/renderScreen';

jest.mock('@/services/auth');
jest.mock('@/services/users');

test('Sign in submits the normalized e-mail address', async () => {
  await renderScreen(SignInScreen, { user: null });
  await userEvent.paste(screen.getByLabelText('E-mail'), ' Mia@Example.org ');
  await userEvent.paste(screen.getByLabelText('Password'), 'correct horse');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(signIn).toHaveBeenCalledWith({ email: 'mia@example.org', password: 'correct horse' });
});

test('Sign up shows an error at each invalid field', async () => {
  await renderScreen(SignUpScreen, { user: null });
  await userEvent.paste(screen.getByLabelText('E-mail'), 'mia@example');
  await userEvent.press(screen.getByRole('button', { name: 'Create account' }));
  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a complete e-mail address.')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(createAuthUser).not.toHaveBeenCalled();
});

test('Forgot password offers a retry after a network error', async () => {
  jest.mocked(requestPasswordReset).mockRejectedValueOnce(new RequestError('unreachable'));
  await renderScreen(ForgotPasswordScreen, { user: null });
  await userEvent.paste(screen.getByLabelText('E-mail'), 'mia@example.org');
  await userEvent.press(screen.getByRole('button', { name: 'Send reset link' }));
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
});
