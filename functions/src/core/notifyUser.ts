import * as logger from 'firebase-functions/logger';
import type { TFunction } from 'i18next';

import { collapseWhitespace } from '@/lib/text';
import { i18n } from '@/locales/i18n';
import type { MailMessage } from '@/types/mail';
import type { PushMessage } from '@/types/push';
import type { Language } from '@/types/user';

import { getUsers } from './collections';
import type { ServerContext } from './context';

const DELIVERY_TIMEOUT_MS = 3000;

interface Notification {
  push: PushMessage;
  mail?: Omit<MailMessage, 'to'>;
}

type NotificationBuilder = (t: TFunction, language: Language) => Notification;

async function deliverNotification(
  context: ServerContext,
  userId: string,
  buildNotification: NotificationBuilder,
): Promise<void> {
  const user = (await getUsers(context.db).doc(userId).get()).data();
  if (!user) return;
  const { push, mail } = buildNotification(i18n.getFixedT(user.language), user.language);
  const results = await Promise.allSettled([
    context.push?.send(userId, push),
    // A subject can hold user text; a line break in it would start a new header.
    mail &&
      context.mail?.send({ ...mail, subject: collapseWhitespace(mail.subject), to: user.email }),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/**
 * Sends a push, and optionally a mail, in the user's language. Call it after the transaction has
 * committed. It never rejects, and it stops waiting for a slow provider.
 */
export async function notifyUser(
  context: ServerContext,
  userId: string | null,
  buildNotification: NotificationBuilder,
): Promise<void> {
  if (userId === null || (!context.push && !context.mail)) return;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, DELIVERY_TIMEOUT_MS);
    void deliverNotification(context, userId, buildNotification)
      .catch((error: unknown) => logger.error(`Notification failed: userId=${userId}`, error))
      .finally(() => {
        clearTimeout(timer);
        resolve();
      });
  });
}
