import { createContext, use } from 'react';

import type { User } from '@/types/user';

export const UserContext = createContext<User | null>(null);

/** For screens that the navigator shows only to a signed-in user. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser() was called without a signed-in user');
  return user;
}
