import type { collectionPaths } from '@/lib/collectionPaths';
import { buildCafe, buildMenuItem, buildOrder, buildUser } from '@/test/support/builders';

import { CALLERS, type Principal, USERS } from './principals';

export type Operation = 'get' | 'listOwn' | 'listAll' | 'create' | 'update' | 'delete';

interface CollectionRow {
  /** The id in a subcollection's path. */
  parentId?: string;
  id?: string;
  data?: Record<string, unknown>;
  /** `listOwn` filters on this field; without it, it equals `listAll`. */
  ownerField?: string;
  /** An operation that is not listed is denied to everyone. */
  allowed: Partial<Record<Operation, Principal[]>>;
}

const userId = CALLERS.owner.id;
const cafeId = 'cafe-1';

function allowReads(principals: Principal[]): CollectionRow['allowed'] {
  return { get: principals, listOwn: principals, listAll: principals };
}

/** A top-level record that its owner and admins read. */
function buildOwnedRow(ownerField: string, ownerId: string, owner: Principal): CollectionRow {
  return {
    data: { [ownerField]: ownerId },
    ownerField,
    allowed: { ...allowReads([owner, 'admin']), listAll: ['admin'] },
  };
}

export const COLLECTION_TABLE: Record<keyof typeof collectionPaths, CollectionRow> = {
  users: { id: userId, data: buildUser(), allowed: { get: ['owner'], update: ['owner'] } },
  monthlyTotals: { parentId: userId, allowed: allowReads(['owner']) },
  creditEntries: { parentId: userId, allowed: allowReads(['owner']) },
  promotionUses: { parentId: userId, allowed: {} },
  rateLimits: { parentId: userId, allowed: {} },
  wallets: { id: userId, allowed: { get: ['owner'] } },
  pushTokens: {
    id: 'token-1',
    data: { userId, token: 'token-1', platform: 'ios' },
    ownerField: 'userId',
    allowed: {
      get: ['owner'],
      listOwn: ['owner'],
      create: ['owner'],
      update: ['owner'],
      delete: ['owner'],
    },
  },
  accountDeletions: { id: userId, data: { userId }, allowed: {} },

  cafes: { id: cafeId, data: buildCafe(), allowed: allowReads(USERS) },
  menuItems: {
    parentId: cafeId,
    id: 'flat-white',
    data: buildMenuItem({ id: 'flat-white' }),
    allowed: { ...allowReads(USERS), create: ['operator'], update: ['operator'] },
  },
  tickets: { parentId: cafeId, allowed: allowReads(['operator']) },
  publicReviews: { parentId: cafeId, allowed: allowReads(USERS) },
  dailyTotals: { parentId: cafeId, allowed: allowReads(['operator', 'admin']) },
  settlements: { parentId: cafeId, allowed: allowReads(['operator', 'admin']) },
  pickupCodes: { parentId: cafeId, allowed: {} },
  slotHolds: { parentId: cafeId, allowed: {} },
  cafeClosures: { id: cafeId, allowed: {} },
  tiles: { allowed: allowReads(USERS) },
  cafeIndex: { id: cafeId, allowed: allowReads(['admin']) },

  promotions: buildOwnedRow('cafeId', cafeId, 'operator'),
  promotionCodes: { data: { cafeId }, ownerField: 'cafeId', allowed: {} },
  settings: { allowed: { get: USERS } },

  orders: { ...buildOwnedRow('customerId', userId, 'owner'), data: buildOrder() },
  reviews: buildOwnedRow('customerId', userId, 'owner'),

  referrals: buildOwnedRow('referrerId', userId, 'owner'),
  leads: { allowed: allowReads(['admin']) },
  invitations: { allowed: {} },
  cafeRewards: { id: cafeId, allowed: {} },
  payouts: buildOwnedRow('userId', userId, 'owner'),
  auditEntries: { allowed: allowReads(['admin']) },
};
