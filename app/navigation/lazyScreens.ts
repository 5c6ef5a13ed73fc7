import { lazy } from 'react';

// Each import becomes a chunk of the web build, and is evaluated on first use on phones.

export const SignIn = lazy(async () => ({
  default: (await import('@/screens/auth/SignInScreen')).SignInScreen,
}));
export const SignUp = lazy(async () => ({
  default: (await import('@/screens/auth/SignUpScreen')).SignUpScreen,
}));
export const CompleteSignUp = lazy(async () => ({
  default: (await import('@/screens/auth/CompleteSignUpScreen')).CompleteSignUpScreen,
}));
export const ForgotPassword = lazy(async () => ({
  default: (await import('@/screens/auth/ForgotPasswordScreen')).ForgotPasswordScreen,
}));
export const JoinInvitation = lazy(async () => ({
  default: (await import('@/screens/auth/JoinInvitationScreen')).JoinInvitationScreen,
}));
export const Profile = lazy(async () => ({
  default: (await import('@/screens/account/ProfileScreen')).ProfileScreen,
}));
export const Legal = lazy(async () => ({
  default: (await import('@/screens/account/LegalScreen')).LegalScreen,
}));
export const DeleteAccount = lazy(async () => ({
  default: (await import('@/screens/account/DeleteAccountScreen')).DeleteAccountScreen,
}));
export const Discover = lazy(async () => ({
  default: (await import('@/screens/customer/DiscoverScreen')).DiscoverScreen,
}));
export const Orders = lazy(async () => ({
  default: (await import('@/screens/customer/OrdersScreen')).OrdersScreen,
}));
export const Spending = lazy(async () => ({
  default: (await import('@/screens/customer/SpendingScreen')).SpendingScreen,
}));
export const Recommend = lazy(async () => ({
  default: (await import('@/screens/customer/RecommendScreen')).RecommendScreen,
}));
export const CafeDetail = lazy(async () => ({
  default: (await import('@/screens/customer/CafeDetailScreen')).CafeDetailScreen,
}));
export const CafeReviews = lazy(async () => ({
  default: (await import('@/screens/customer/CafeReviewsScreen')).CafeReviewsScreen,
}));
export const Checkout = lazy(async () => ({
  default: (await import('@/screens/customer/CheckoutScreen')).CheckoutScreen,
}));
export const OrderStatus = lazy(async () => ({
  default: (await import('@/screens/customer/OrderStatusScreen')).OrderStatusScreen,
}));
export const OrderDetail = lazy(async () => ({
  default: (await import('@/screens/customer/OrderDetailScreen')).OrderDetailScreen,
}));
export const Receipt = lazy(async () => ({
  default: (await import('@/screens/customer/ReceiptScreen')).ReceiptScreen,
}));
export const NewReferral = lazy(async () => ({
  default: (await import('@/screens/customer/NewReferralScreen')).NewReferralScreen,
}));
export const ReferralDetail = lazy(async () => ({
  default: (await import('@/screens/customer/ReferralDetailScreen')).ReferralDetailScreen,
}));
export const CreditStatement = lazy(async () => ({
  default: (await import('@/screens/customer/CreditStatementScreen')).CreditStatementScreen,
}));
export const Payout = lazy(async () => ({
  default: (await import('@/screens/customer/PayoutScreen')).PayoutScreen,
}));
export const Board = lazy(async () => ({
  default: (await import('@/screens/operator/BoardScreen')).BoardScreen,
}));
export const MenuEditor = lazy(async () => ({
  default: (await import('@/screens/operator/MenuEditorScreen')).MenuEditorScreen,
}));
export const Promotions = lazy(async () => ({
  default: (await import('@/screens/operator/PromotionsScreen')).PromotionsScreen,
}));
export const Statistics = lazy(async () => ({
  default: (await import('@/screens/operator/StatisticsScreen')).StatisticsScreen,
}));
export const CafeProfile = lazy(async () => ({
  default: (await import('@/screens/operator/CafeProfileScreen')).CafeProfileScreen,
}));
export const CafeHours = lazy(async () => ({
  default: (await import('@/screens/operator/CafeHoursScreen')).CafeHoursScreen,
}));
export const MenuItemEditor = lazy(async () => ({
  default: (await import('@/screens/operator/MenuItemEditorScreen')).MenuItemEditorScreen,
}));
export const MenuPreview = lazy(async () => ({
  default: (await import('@/screens/operator/MenuPreviewScreen')).MenuPreviewScreen,
}));
export const PromotionEditor = lazy(async () => ({
  default: (await import('@/screens/operator/PromotionEditorScreen')).PromotionEditorScreen,
}));
export const CafeStatement = lazy(async () => ({
  default: (await import('@/screens/operator/CafeStatementScreen')).CafeStatementScreen,
}));
export const AdminLeads = lazy(async () => ({
  default: (await import('@/screens/admin/AdminLeadsScreen')).AdminLeadsScreen,
}));
export const AdminLeadDetail = lazy(async () => ({
  default: (await import('@/screens/admin/AdminLeadDetailScreen')).AdminLeadDetailScreen,
}));
export const AdminPayouts = lazy(async () => ({
  default: (await import('@/screens/admin/AdminPayoutsScreen')).AdminPayoutsScreen,
}));
export const AdminRefunds = lazy(async () => ({
  default: (await import('@/screens/admin/AdminRefundsScreen')).AdminRefundsScreen,
}));
export const AdminCafes = lazy(async () => ({
  default: (await import('@/screens/admin/AdminCafesScreen')).AdminCafesScreen,
}));
export const AdminCafeDetail = lazy(async () => ({
  default: (await import('@/screens/admin/AdminCafeDetailScreen')).AdminCafeDetailScreen,
}));
export const AdminPromotions = lazy(async () => ({
  default: (await import('@/screens/admin/AdminPromotionsScreen')).AdminPromotionsScreen,
}));
