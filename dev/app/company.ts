import type { Company } from '@/types/settings';

export const DEMO_COMPANY: Company = {
  name: 'Vorbohne Demo GmbH',
  address: 'Musterstraße 1, 04109 Leipzig',
  email: 'hallo@vorbohne.example',
  representative: 'Erika Mustermann',
  registration: 'Amtsgericht Leipzig, HRB 00000',
  vatId: 'DE000000000',
};
