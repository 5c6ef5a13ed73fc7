import type { Role } from '@/types/user';

import * as screens from './lazyScreens';

const HOME_SCREENS = { customer: screens.Discover, operator: screens.Board };

/** Lets the first frame show the home screen instead of its skeleton. */
export function preloadHomeScreen(role: Role | undefined): Promise<void> {
  return (role ? HOME_SCREENS[role] : screens.SignIn).preload();
}

/** The web build cannot fetch a screen offline, and these must open without a connection. */
export async function preloadOfflineScreens(): Promise<void> {
  const { OrderStatus, CafeDetail, Checkout, Orders, OrderDetail, Receipt, Spending } = screens;
  const offlineScreens = [
    OrderStatus,
    CafeDetail,
    Checkout,
    Orders,
    OrderDetail,
    Receipt,
    Spending,
  ];
  await Promise.allSettled(offlineScreens.map((screen) => screen.preload()));
}
