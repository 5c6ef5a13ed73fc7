import type { Role } from '@/types/user';

export interface DemoLogin {
  id: string;
  email: string;
  password: string;
  displayName: string;
  role: Role;
  isAdmin: boolean;
  cafeId: string | null;
  favouriteCafeIds: string[];
}

/** The demo operator's café. It is open all night, so that the demo works at any hour. */
export const DEMO_CAFE_ID = 'roestwerk';

function createLogin(
  name: string,
  details: Pick<DemoLogin, 'displayName' | 'role'> & Partial<DemoLogin>,
): DemoLogin {
  return {
    id: `demo-${name}`,
    email: `${name}@example.org`,
    password: 'vorbohne',
    isAdmin: false,
    cafeId: null,
    favouriteCafeIds: [],
    ...details,
  };
}

export const DEMO_LOGINS = {
  customer: createLogin('customer', {
    displayName: 'Mia',
    role: 'customer',
    favouriteCafeIds: [DEMO_CAFE_ID, 'gleis-null', 'zimtzeit'],
  }),
  operator: createLogin('operator', {
    displayName: 'Jonas',
    role: 'operator',
    cafeId: DEMO_CAFE_ID,
  }),
  admin: createLogin('admin', { displayName: 'Alex', role: 'customer', isAdmin: true }),
};
