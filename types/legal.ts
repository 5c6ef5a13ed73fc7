import type { RootStackParams } from './routes';

export interface LegalSection {
  heading: string;
  text: string;
  link?: { label: string; url: string };
}

export type LegalPages = Record<RootStackParams['Legal']['page'], LegalSection[]>;
