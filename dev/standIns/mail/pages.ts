import escapeHtml from 'escape-html';

import type { PasswordResetLink } from '@/test/emulator/emulatorApi';
import type { MailMessage } from '@/types/mail';

function renderPage(title: string, body: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  body { font: 16px/1.5 system-ui, sans-serif; max-width: 40rem; margin: 2rem auto; padding: 0 1rem }
  article { border-top: 1px solid #ccc; white-space: pre-wrap }
  input, button { font: inherit; padding: .5rem }
</style>
<main><h1>${title}</h1>${body}</main>
</html>`;
}

function renderMessage(to: string, subject: string, bodyHtml: string): string {
  return `<article><h2>${escapeHtml(subject)}</h2><p>To: ${escapeHtml(to)}</p><p>${bodyHtml}</p></article>`;
}

export function renderOutbox(messages: MailMessage[], resetLinks: PasswordResetLink[]): string {
  const articles = [
    ...messages.map(({ to, subject, text }) => renderMessage(to, subject, escapeHtml(text))),
    ...resetLinks.map(({ email, oobCode }) =>
      renderMessage(
        email,
        'Reset your password',
        `<a href="/mail/reset/${encodeURIComponent(oobCode)}">Choose a new password</a>`,
      ),
    ),
  ];
  return renderPage('Mail outbox', articles.reverse().join('') || '<p>No mail has been sent.</p>');
}

export function renderResetForm(problem = ''): string {
  return renderPage(
    'Reset your password',
    `<form method="post">
      <label>New password <input name="password" type="password" required></label>
      <button>Save</button>
    </form>
    <p role="alert">${escapeHtml(problem)}</p>`,
  );
}

export function renderResetConfirmation(): string {
  return renderPage('Password changed', '<p>You can now sign in with your new password.</p>');
}
