import { z } from 'zod/v3';

import { formatInvitationCode } from '@/lib/referrals/invitationCode';

import { createPersistedStore } from './persistedStore';

/** The code of the last invitation link, kept for the first run; empty if there is none. */
export const useInvitationStore = createPersistedStore({
  name: 'invitation',
  version: 1,
  schema: z.object({ code: z.string() }),
  initialState: { code: '' },
});

/** Null, the result of parsing a malformed code, keeps the saved one. */
export function saveInvitationCode(code: string | null): void {
  if (code !== null) useInvitationStore.setState({ code: formatInvitationCode(code) });
}
