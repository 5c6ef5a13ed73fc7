import { randomInt } from 'node:crypto';

import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { RequestError } from '@/lib/api/requestError';
import { createRange } from '@/lib/arrays';
import {
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  parseInvitationCode,
} from '@/lib/referrals/invitationCode';
import type { Lead } from '@/types/referral';

import { getInvitations, getLeads } from './collections';

const MAX_SIGN_UPS_PER_INVITATION = 5;

export function generateInvitationCode(): string {
  return createRange(INVITATION_CODE_LENGTH)
    .map(() => INVITATION_CODE_ALPHABET[randomInt(INVITATION_CODE_ALPHABET.length)])
    .join('');
}

async function findInvitedLead(
  db: Firestore,
  transaction: Transaction,
  typedCode: string,
): Promise<Lead | undefined> {
  const code = parseInvitationCode(typedCode);
  if (code === null) return undefined;
  const invitation = (await transaction.get(getInvitations(db).doc(code))).data();
  return invitation && (await transaction.get(getLeads(db).doc(invitation.leadId))).data();
}

/**
 * Records on the lead that `cafeId` signed up with its code. Anyone can create a café, so the
 * reward still needs an admin's confirmation. It reads and then writes: call it after the
 * transaction's other reads and before its other writes.
 */
export async function attachInvitation(
  db: Firestore,
  transaction: Transaction,
  typedCode: string,
  cafeId: string,
): Promise<void> {
  const lead = await findInvitedLead(db, transaction, typedCode);
  if (!lead) throw new RequestError('invitation_unknown', { field: 'invitationCode' });
  if (lead.invitedCafeIds.includes(cafeId)) return;
  if (lead.cafeId !== null || lead.invitedCafeIds.length >= MAX_SIGN_UPS_PER_INVITATION) {
    throw new RequestError('invitation_used', { field: 'invitationCode' });
  }
  transaction.update(getLeads(db).doc(lead.id), {
    invitedCafeIds: [...lead.invitedCafeIds, cafeId],
    awaitsConfirmation: true,
  });
}
