import { RequestError } from '@/lib/api/requestError';
import { DAY_MS } from '@/lib/berlinTime';
import { getSearchWords } from '@/lib/referrals/cafeNames';
import type { Cafe } from '@/types/cafe';
import type { Lead } from '@/types/referral';

import type { ServerContext } from '../core/context';
import { getLeads } from './collections';

const MAX_LEADS_COMPARED = 100;

/** After this period, a joined lead whose café never signed up no longer blocks a partner café. */
const LINK_PERIOD_MS = 90 * DAY_MS;

const COMPARABLE_WORD_PATTERN = /^[a-z]{3,}$/;

function getComparableWords(name: string, city: string): string[] {
  return getSearchWords(name, city).filter((word) => COMPARABLE_WORD_PATTERN.test(word));
}

/** True for the words of "Hofcafé Linde" and "Café Lindenhof". */
function hasPrefixMatch(leftWords: string[], rightWords: string[]): boolean {
  return leftWords.some((left) =>
    rightWords.some((right) => left.startsWith(right) || right.startsWith(left)),
  );
}

/**
 * Only links to two cafés prove that two leads differ. Without that proof, refuses a reward for
 * `lead` if a joined lead of its city has a similar name. `cafe` is the café being linked, if any.
 */
export async function requireNoSimilarReward(
  { db, now }: ServerContext,
  lead: Lead,
  cafe: Cafe | null,
): Promise<void> {
  const { docs } = await getLeads(db)
    .where('cityId', '==', lead.cityId)
    .where('status', '==', 'joined')
    .orderBy('updatedAt', 'desc')
    .limit(MAX_LEADS_COMPARED)
    .get();
  const joinedLeads = docs.map((document) => document.data());
  const awaitsLink = ({ cafeId, updatedAt }: Lead): boolean =>
    cafeId === null && now() - updatedAt < LINK_PERIOD_MS;
  const candidates = cafe ? joinedLeads.filter(awaitsLink) : joinedLeads;

  const names = cafe ? [lead.cafeName, cafe.name] : [lead.cafeName];
  const words = names.flatMap((name) => getComparableWords(name, lead.city));
  const similarLead = candidates.find(({ cafeName, city }) =>
    hasPrefixMatch(words, getComparableWords(cafeName, city)),
  );
  if (similarLead) {
    throw new RequestError('similar_lead_rewarded', { cafeName: similarLead.cafeName });
  }
}
