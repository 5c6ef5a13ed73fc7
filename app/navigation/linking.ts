import {
  createNavigationContainerRef,
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';

import type { RootStackParams } from '@/types/routes';

export const navigationRef = createNavigationContainerRef<RootStackParams>();

const LINK_CONFIG: LinkingOptions<RootStackParams>['config'] = {
  screens: {
    SignIn: 'sign-in',
    SignUp: 'sign-up',
    ForgotPassword: 'forgot-password',
    CompleteSignUp: 'complete-sign-up',
    Legal: 'legal/:page(notice|privacy|terms|credits)',
    JoinInvitation: 'join/:code',
    DeleteAccount: 'delete-account',

    CustomerTabs: {
      screens: {
        Discover: 'discover',
        Orders: 'orders',
        Spending: 'spending',
        Recommend: 'recommend',
        Profile: 'profile',
      },
    },
    CafeDetail: 'cafe/:cafeId',
    CafeReviews: 'cafe/:cafeId/reviews',
    Checkout: 'checkout',
    OrderStatus: 'order/:orderId',
    OrderDetail: 'order/:orderId/details',
    Receipt: 'order/:orderId/receipt',
    NewReferral: 'recommend/new',
    ReferralDetail: 'referral/:referralId',
    CreditStatement: 'wallet',
    Payout: 'wallet/payout',

    OperatorTabs: {
      screens: {
        Board: 'board',
        MenuEditor: 'menu',
        Promotions: 'promotions',
        Statistics: 'statistics',
        OperatorProfile: 'account',
      },
    },
    CafeProfile: 'my-cafe',
    CafeHours: 'my-cafe/hours',
    MenuItemEditor: 'menu/item/:itemId?',
    MenuPreview: 'menu/preview',
    PromotionEditor: 'promotion/:scope(cafe|app)/:promotionId?',
    CafeStatement: 'statement/:cafeId',

    AdminTabs: {
      path: 'admin',
      screens: {
        AdminLeads: 'referrals',
        AdminPayouts: 'payouts',
        AdminRefunds: 'refunds',
        AdminCafes: 'cafes',
        AdminPromotions: 'promotions',
      },
    },
    AdminLeadDetail: 'admin/referral/:leadId',
    AdminCafeDetail: 'admin/cafe/:cafeId',
  },
};

export function createLinking(webAppUrl: string): LinkingOptions<RootStackParams> {
  return { prefixes: ['vorbohne://', webAppUrl], config: LINK_CONFIG };
}

/** Returns whether the current session has the route that `path` names. */
export function canOpenPath(path: string): boolean {
  const routeName = getStateFromPath(path, LINK_CONFIG)?.routes[0]?.name;
  return (
    !!routeName &&
    navigationRef.isReady() &&
    !!navigationRef.getRootState()?.routeNames.includes(routeName)
  );
}

export function isPathOpen(path: string): boolean {
  const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  return !!state && getPathFromState(state, LINK_CONFIG) === path;
}

export function openPath(path: string): void {
  const state = getStateFromPath(path, LINK_CONFIG);
  const action = state && getActionFromState(state, LINK_CONFIG);
  if (action && canOpenPath(path)) navigationRef.dispatch(action);
}
