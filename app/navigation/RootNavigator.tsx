import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, use } from 'react';

import { UserContext } from '@/contexts/UserContext';
import type { SessionStatus } from '@/hooks/session/useSessionStatus';
import { useSessionStore } from '@/store/sessionStore';
import type { RootStackParams } from '@/types/routes';

import * as screens from './lazyScreens';
import { renderScreenBoundary } from './ScreenBoundary';
import { AdminTabs, CustomerTabs, OperatorTabs } from './tabNavigators';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Declares only the routes that the session may open. The first one is the home screen. */
export function RootNavigator({ status }: { status: SessionStatus }): ReactNode {
  const role = use(UserContext)?.role;
  const isAdmin = useSessionStore((state) => state.isAdmin) && role !== undefined;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenBoundary}>
      {status === 'signedOut' && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={screens.SignIn} />
          <Stack.Screen name="SignUp" component={screens.SignUp} />
          <Stack.Screen name="ForgotPassword" component={screens.ForgotPassword} />
        </Stack.Group>
      )}
      {status === 'signUpIncomplete' && (
        <Stack.Screen name="CompleteSignUp" component={screens.CompleteSignUp} />
      )}
      {role === 'customer' && (
        <Stack.Group>
          <Stack.Screen name="CustomerTabs" component={CustomerTabs} />
          <Stack.Screen name="CafeDetail" component={screens.CafeDetail} />
          <Stack.Screen name="Checkout" component={screens.Checkout} />
          <Stack.Screen name="OrderStatus" component={screens.OrderStatus} />
          <Stack.Screen name="OrderDetail" component={screens.OrderDetail} />
          <Stack.Screen name="Receipt" component={screens.Receipt} />
          <Stack.Screen name="NewReferral" component={screens.NewReferral} />
          <Stack.Screen name="ReferralDetail" component={screens.ReferralDetail} />
          <Stack.Screen name="CreditStatement" component={screens.CreditStatement} />
          <Stack.Screen name="Payout" component={screens.Payout} />
        </Stack.Group>
      )}
      {role === 'operator' && (
        <Stack.Group>
          <Stack.Screen name="OperatorTabs" component={OperatorTabs} />
          <Stack.Screen name="CafeProfile" component={screens.CafeProfile} />
          <Stack.Screen name="CafeHours" component={screens.CafeHours} />
          <Stack.Screen name="MenuItemEditor" component={screens.MenuItemEditor} />
          <Stack.Screen name="MenuPreview" component={screens.MenuPreview} />
        </Stack.Group>
      )}
      {isAdmin && (
        <Stack.Group>
          <Stack.Screen name="AdminTabs" component={AdminTabs} />
          <Stack.Screen name="AdminLeadDetail" component={screens.AdminLeadDetail} />
          <Stack.Screen name="AdminCafeDetail" component={screens.AdminCafeDetail} />
        </Stack.Group>
      )}
      {(role === 'operator' || isAdmin) && (
        <Stack.Group>
          <Stack.Screen name="PromotionEditor" component={screens.PromotionEditor} />
          <Stack.Screen name="CafeStatement" component={screens.CafeStatement} />
        </Stack.Group>
      )}
      {role !== undefined && (
        <Stack.Group>
          <Stack.Screen name="CafeReviews" component={screens.CafeReviews} />
          <Stack.Screen name="DeleteAccount" component={screens.DeleteAccount} />
        </Stack.Group>
      )}
      {/* The key removes these routes from the history when the session changes. */}
      <Stack.Group navigationKey={status}>
        <Stack.Screen name="Legal" component={screens.Legal} />
        <Stack.Screen name="JoinInvitation" component={screens.JoinInvitation} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
