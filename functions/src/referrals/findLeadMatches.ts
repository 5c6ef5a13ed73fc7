import type { Firestore } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import type { CafeIndexEntry } from '@/types/cafeIndex';
import type { Lead } from '@/types/referral';

import type { Actor } from '../core/authorization';
import type { ServerContext } from '../core/context';
import { getCafeIndex } from '../tiles/collections';
import { getLeads } from './collections';
import { findLinkConflict } from './linkConflict';
import { findSimilarCafes, hasSameName } from './partnerCafes';

const MAX_MATCHES = 8;

/** The linked café comes first, then those that entered the invitation code, then similar names. */
async function findCandidates(
  db: Firestore,
  lead: Lead,
  cafeName: string,
): Promise<CafeIndexEntry[]> {
  const knownIds = lead.cafeId ? [lead.cafeId] : lead.invitedCafeIds;
  const [knownSnapshots, similarCafes] = await Promise.all([
    Promise.all(knownIds.map((cafeId) => getCafeIndex(db).doc(cafeId).get())),
    findSimilarCafes(db, { ...lead, cafeName }),
  ]);
  return [
    ...knownSnapshots.flatMap((snapshot) => snapshot.data() ?? []),
    ...similarCafes.filter(({ id }) => !knownIds.includes(id)),
  ].slice(0, MAX_MATCHES);
}

export async function findLeadMatches(
  { db }: ServerContext,
  _admin: Actor,
  request: CallableRequest<'findLeadMatches'>,
): Promise<CallableResponse<'findLeadMatches'>> {
  const lead = (await getLeads(db).doc(request.leadId).get()).data();
  if (!lead) throw new RequestError('lead_not_found');

  const cafes = await findCandidates(db, lead, request.cafeName || lead.cafeName);
  const matches = await db.runTransaction(
    (transaction) =>
      Promise.all(
        cafes.map(async (cafe) => ({
          cafeId: cafe.id,
          name: cafe.name,
          street: cafe.street,
          postcode: cafe.postcode,
          city: cafe.city,
          signedUpAt: cafe.createdAt,
          usedInvitation: lead.invitedCafeIds.includes(cafe.id),
          hasSameName: hasSameName(cafe, lead),
          conflict: await findLinkConflict(db, transaction, lead, cafe),
        })),
      ),
    { readOnly: true },
  );
  return { matches };
}
