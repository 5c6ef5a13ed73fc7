import {
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { TabBar } from '@/components/ui/TabBar';
import { useLocale } from '@/locales/useLocale';
import type { AdminTabParams, CustomerTabParams, OperatorTabParams } from '@/types/routes';

import * as screens from './lazyScreens';
import { renderScreenBoundary } from './ScreenBoundary';

type TabParams = CustomerTabParams & OperatorTabParams & AdminTabParams;

/** The icons that also exist in an outline form. */
type FilledIconName<Name = IconName> = Name extends `${infer Filled}-outline` ? Filled : never;

interface TabDefinition {
  name: keyof TabParams;
  icon: FilledIconName;
  component: ComponentType;
}

const CUSTOMER_TABS: TabDefinition[] = [
  { name: 'Discover', icon: 'map', component: screens.Discover },
  { name: 'Orders', icon: 'receipt', component: screens.Orders },
  { name: 'Spending', icon: 'stats-chart', component: screens.Spending },
  { name: 'Recommend', icon: 'gift', component: screens.Recommend },
  { name: 'Profile', icon: 'person', component: screens.Profile },
];

const OPERATOR_TABS: TabDefinition[] = [
  { name: 'Board', icon: 'albums', component: screens.Board },
  { name: 'MenuEditor', icon: 'cafe', component: screens.MenuEditor },
  { name: 'Promotions', icon: 'pricetag', component: screens.Promotions },
  { name: 'Statistics', icon: 'stats-chart', component: screens.Statistics },
  { name: 'OperatorProfile', icon: 'person', component: screens.Profile },
];

const ADMIN_TABS: TabDefinition[] = [
  { name: 'AdminLeads', icon: 'gift', component: screens.AdminLeads },
  { name: 'AdminPayouts', icon: 'wallet', component: screens.AdminPayouts },
  { name: 'AdminRefunds', icon: 'arrow-undo', component: screens.AdminRefunds },
  { name: 'AdminCafes', icon: 'storefront', component: screens.AdminCafes },
  { name: 'AdminPromotions', icon: 'pricetag', component: screens.AdminPromotions },
];

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

function Tabs({ tabs }: { tabs: TabDefinition[] }): ReactNode {
  const { t } = useLocale();
  const getOptions = ({ name, icon }: TabDefinition): BottomTabNavigationOptions => ({
    title: t(`tabs.${name}`),
    headerShown: false,
    // The board rings for new orders, also when a link opened another tab first.
    lazy: name !== 'Board',
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        color={focused ? 'accent' : 'muted'}
        size={size}
      />
    ),
  });
  return (
    <Tab.Navigator tabBar={renderTabBar} screenLayout={renderScreenBoundary} backBehavior="history">
      {tabs.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={getOptions(tab)}
        />
      ))}
    </Tab.Navigator>
  );
}

export function CustomerTabs(): ReactNode {
  return <Tabs tabs={CUSTOMER_TABS} />;
}

export function OperatorTabs(): ReactNode {
  return <Tabs tabs={OPERATOR_TABS} />;
}

export function AdminTabs(): ReactNode {
  return <Tabs tabs={ADMIN_TABS} />;
}
