import type { PushReceiver } from './push';

/** The operating company, as the legal pages name it. */
export interface Company {
  name: string;
  address: string;
  email: string;
  representative: string;
  registration: string;
  vatId: string;
}

/** What an entry point hands to the app, besides Firebase. */
export interface AppSettings {
  /** The Yandex JS API v3 script, including its key. */
  mapScriptUrl: string;
  /** The origin of the web build: the base of shared links and the map's referer on phones. */
  webAppUrl: string;
  company: Company;
  push?: PushReceiver;
}
