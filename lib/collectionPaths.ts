/** Every Firestore collection. `firestore.rules` states who reads and writes each. */
export const collectionPaths = {
  users: 'users',
  monthlyTotals: (userId: string): string => `users/${userId}/monthlyTotals`,
  creditEntries: (userId: string): string => `users/${userId}/creditEntries`,
  promotionUses: (userId: string): string => `users/${userId}/promotionUses`,
  rateLimits: (userId: string): string => `users/${userId}/rateLimits`,
  wallets: 'wallets',
  pushTokens: 'pushTokens',
  accountDeletions: 'accountDeletions',

  cafes: 'cafes',
  menuItems: (cafeId: string): string => `cafes/${cafeId}/menuItems`,
  tickets: (cafeId: string): string => `cafes/${cafeId}/tickets`,
  publicReviews: (cafeId: string): string => `cafes/${cafeId}/publicReviews`,
  dailyTotals: (cafeId: string): string => `cafes/${cafeId}/dailyTotals`,
  settlements: (cafeId: string): string => `cafes/${cafeId}/settlements`,
  pickupCodes: (cafeId: string): string => `cafes/${cafeId}/pickupCodes`,
  slotHolds: (cafeId: string): string => `cafes/${cafeId}/slotHolds`,
  cafeClosures: 'cafeClosures',
  tiles: 'tiles',
  cafeIndex: 'cafeIndex',

  promotions: 'promotions',
  promotionCodes: 'promotionCodes',
  settings: 'settings',

  orders: 'orders',
  reviews: 'reviews',

  referrals: 'referrals',
  leads: 'leads',
  invitations: 'invitations',
  cafeRewards: 'cafeRewards',
  payouts: 'payouts',
  auditEntries: 'auditEntries',
} as const;
