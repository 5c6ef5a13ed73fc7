import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Role } from './user';

export type CustomerTabParams = {
  Discover: undefined;
  /** `month` is YYYY-MM. */
  Orders: { month?: string; cafeId?: string; status?: string } | undefined;
  Spending: undefined;
  Recommend: undefined;
  Profile: undefined;
};

export type OperatorTabParams = {
  Board: undefined;
  MenuEditor: undefined;
  Promotions: undefined;
  Statistics: undefined;
  OperatorProfile: undefined;
};

export type AdminTabParams = {
  AdminLeads: undefined;
  AdminPayouts: undefined;
  AdminRefunds: undefined;
  AdminCafes: undefined;
  AdminPromotions: undefined;
};

export type RootStackParams = {
  // Signed out
  SignIn: undefined;
  SignUp: { role?: Role } | undefined;
  ForgotPassword: undefined;
  CompleteSignUp: undefined;

  // Everyone
  Legal: { page: 'notice' | 'privacy' | 'terms' | 'credits' };
  /** The target of an invitation link. */
  JoinInvitation: { code: string };

  // Signed in
  DeleteAccount: undefined;

  // Customer
  CustomerTabs: NavigatorScreenParams<CustomerTabParams> | undefined;
  CafeDetail: { cafeId: string };
  CafeReviews: { cafeId: string };
  Checkout: undefined;
  OrderStatus: { orderId: string };
  OrderDetail: { orderId: string };
  Receipt: { orderId: string };
  NewReferral: { city?: string } | undefined;
  ReferralDetail: { referralId: string };
  CreditStatement: undefined;
  Payout: undefined;

  // Operator
  OperatorTabs: NavigatorScreenParams<OperatorTabParams> | undefined;
  CafeProfile: undefined;
  CafeHours: undefined;
  /** Without `itemId` it creates an item. */
  MenuItemEditor: { itemId?: string } | undefined;
  MenuPreview: undefined;
  /** Without `promotionId` it creates a promotion. */
  PromotionEditor: { scope: 'cafe' | 'app'; promotionId?: string };
  CafeStatement: { cafeId: string; month?: string };

  // Admin
  AdminTabs: NavigatorScreenParams<AdminTabParams> | undefined;
  AdminLeadDetail: { leadId: string };
  AdminCafeDetail: { cafeId: string };
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParams {}
  }
}
