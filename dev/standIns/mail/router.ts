import { json, Router, urlencoded } from 'express';

import { fetchPasswordResetLinks, resetPassword } from '@/test/emulator/emulatorApi';
import { PROJECT_ID } from '@/test/emulator/stack';
import type { MailMessage } from '@/types/mail';

import { renderOutbox, renderResetConfirmation, renderResetForm } from './pages';

/** Collects the server's mail, and stands in for Firebase's reset mail and its hosted form. */
export function createMailRouter(): Router {
  const messages: MailMessage[] = [];

  return Router()
    .post('/mail', json(), (request, response) => {
      messages.push(request.body as MailMessage);
      response.status(204).end();
    })
    .get('/mail', async (_request, response) => {
      response.send(renderOutbox(messages, await fetchPasswordResetLinks(PROJECT_ID)));
    })
    .get('/mail/reset/:oobCode', (_request, response) => {
      response.send(renderResetForm());
    })
    .post('/mail/reset/:oobCode', urlencoded(), async (request, response) => {
      try {
        await resetPassword(request.params.oobCode, request.body.password);
        response.send(renderResetConfirmation());
      } catch {
        response
          .status(400)
          .send(renderResetForm('The link was already used, or the password is too short.'));
      }
    });
}
