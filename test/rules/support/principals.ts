import type { TestCaller } from '@/test/support/testProject';

/** `owner` is the customer, and `operator` runs the café, that the tested records belong to. */
export const CALLERS = {
  signedOut: null,
  owner: { id: 'customer-1', isAdmin: false },
  otherCustomer: { id: 'customer-2', isAdmin: false },
  operator: { id: 'operator-1', isAdmin: false },
  otherOperator: { id: 'operator-2', isAdmin: false },
  /** A token that outlives its account, with the strongest claim. */
  deletedUser: { id: 'deleted-1', isAdmin: true },
  admin: { id: 'admin-1', isAdmin: true },
} satisfies Record<string, TestCaller | null>;

export type Principal = keyof typeof CALLERS;

export const PRINCIPALS = Object.keys(CALLERS) as Principal[];
/** The admin has a customer's account. */
export const CUSTOMERS: Principal[] = ['owner', 'otherCustomer', 'admin'];
export const OPERATORS: Principal[] = ['operator', 'otherOperator'];
export const USERS: Principal[] = [...CUSTOMERS, ...OPERATORS];
