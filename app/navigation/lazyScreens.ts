import { createLazyScreen } from './createLazyScreen';

// Each import becomes a chunk of the web build, and is evaluated on first use on phones.

export const SignIn = createLazyScreen(
  async () => (await import('@/screens/auth/SignInScreen')).SignInScreen,
);
export const SignUp = createLazyScreen(
  async () => (await import('@/screens/auth/SignUpScreen')).SignUpScreen,
);
export const CompleteSignUp = createLazyScreen(
  async () => (await import('@/screens/auth/CompleteSignUpScreen')).CompleteSignUpScreen,
);
export const ForgotPassword = createLazyScreen(
  async () => (await import('@/screens/auth/ForgotPasswordScreen')).ForgotPasswordScreen,
);
export const JoinInvitation = createLazyScreen(
  async () => (await import('@/screens/auth/JoinInvitationScreen')).JoinInvitationScreen,
);
export const Profile = createLazyScreen(
  async () => (await import('@/screens/account/ProfileScreen')).ProfileScreen,
);
export const Legal = createLazyScreen(
  async () => (await import('@/screens/account/LegalScreen')).LegalScreen,
);
export const DeleteAccount = createLazyScreen(
  async () => (await import('@/screens/account/DeleteAccountScreen')).DeleteAccountScreen,
);
export const Discover = createLazyScreen(
  async () => (await import('@/screens/customer/DiscoverScreen')).DiscoverScreen,
);
export const Orders = createLazyScreen(
  async () => (await import('@/screens/customer/OrdersScreen')).OrdersScreen,
);
export const Spending = createLazyScreen(
  async () => (await import('@/screens/customer/SpendingScreen')).SpendingScreen,
);
export const Recommend = createLazyScreen(
  async () => (await import('@/screens/customer/RecommendScreen')).RecommendScreen,
);
export const CafeDetail = createLazyScreen(
  async () => (await import('@/screens/customer/CafeDetailScreen')).CafeDetailScreen,
);
export const CafeReviews = createLazyScreen(
  async () => (await import('@/screens/customer/CafeReviewsScreen')).CafeReviewsScreen,
);
export const Checkout = createLazyScreen(
  async () => (await import('@/screens/customer/CheckoutScreen')).CheckoutScreen,
);
export const OrderStatus = createLazyScreen(
  async () => (await import('@/screens/customer/OrderStatusScreen')).OrderStatusScreen,
);
export const OrderDetail = createLazyScreen(
  async () => (await import('@/screens/customer/OrderDetailScreen')).OrderDetailScreen,
);
export const Receipt = createLazyScreen(
  async () => (await import('@/screens/customer/ReceiptScreen')).ReceiptScreen,
);
export const NewReferral = createLazyScreen(
  async () => (await import('@/screens/customer/NewReferralScreen')).NewReferralScreen,
);
export const ReferralDetail = createLazyScreen(
  async () => (await import('@/screens/customer/ReferralDetailScreen')).ReferralDetailScreen,
);
export const CreditStatement = createLazyScreen(
  async () => (await import('@/screens/customer/CreditStatementScreen')).CreditStatementScreen,
);
export const Payout = createLazyScreen(
  async () => (await import('@/screens/customer/PayoutScreen')).PayoutScreen,
);
export const Board = createLazyScreen(
  async () => (await import('@/screens/operator/BoardScreen')).BoardScreen,
);
export const MenuEditor = createLazyScreen(
  async () => (await import('@/screens/operator/MenuEditorScreen')).MenuEditorScreen,
);
export const Promotions = createLazyScreen(
  async () => (await import('@/screens/operator/PromotionsScreen')).PromotionsScreen,
);
export const Statistics = createLazyScreen(
  async () => (await import('@/screens/operator/StatisticsScreen')).StatisticsScreen,
);
export const CafeProfile = createLazyScreen(
  async () => (await import('@/screens/operator/CafeProfileScreen')).CafeProfileScreen,
);
export const CafeHours = createLazyScreen(
  async () => (await import('@/screens/operator/CafeHoursScreen')).CafeHoursScreen,
);
export const MenuItemEditor = createLazyScreen(
  async () => (await import('@/screens/operator/MenuItemEditorScreen')).MenuItemEditorScreen,
);
export const MenuPreview = createLazyScreen(
  async () => (await import('@/screens/operator/MenuPreviewScreen')).MenuPreviewScreen,
);
export const PromotionEditor = createLazyScreen(
  async () => (await import('@/screens/operator/PromotionEditorScreen')).PromotionEditorScreen,
);
export const CafeStatement = createLazyScreen(
  async () => (await import('@/screens/operator/CafeStatementScreen')).CafeStatementScreen,
);
export const AdminLeads = createLazyScreen(
  async () => (await import('@/screens/admin/AdminLeadsScreen')).AdminLeadsScreen,
);
export const AdminLeadDetail = createLazyScreen(
  async () => (await import('@/screens/admin/AdminLeadDetailScreen')).AdminLeadDetailScreen,
);
export const AdminPayouts = createLazyScreen(
  async () => (await import('@/screens/admin/AdminPayoutsScreen')).AdminPayoutsScreen,
);
export const AdminRefunds = createLazyScreen(
  async () => (await import('@/screens/admin/AdminRefundsScreen')).AdminRefundsScreen,
);
export const AdminCafes = createLazyScreen(
  async () => (await import('@/screens/admin/AdminCafesScreen')).AdminCafesScreen,
);
export const AdminCafeDetail = createLazyScreen(
  async () => (await import('@/screens/admin/AdminCafeDetailScreen')).AdminCafeDetailScreen,
);
export const AdminPromotions = createLazyScreen(
  async () => (await import('@/screens/admin/AdminPromotionsScreen')).AdminPromotionsScreen,
);
