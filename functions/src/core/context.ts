import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { MailService } from '@/types/mail';
import type { PushSender } from '@/types/push';

import type { PayPalGateway } from '../paypal/gateway';

/** What an entry point hands to the server. */
export interface ServerAdapters {
  paypal: PayPalGateway;
  push?: PushSender;
  mail?: MailService;
  /** Returns epoch milliseconds. */
  now: () => number;
  /** The base URL of the deployed functions, without a trailing slash. */
  functionsUrl: string;
  /** The origin of the web build. */
  webAppUrl: string;
}

export interface ServerContext extends ServerAdapters {
  db: Firestore;
  auth: Auth;
}
