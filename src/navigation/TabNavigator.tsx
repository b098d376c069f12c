import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/TabBar';
import type { TabParamList } from '@/types/navigation';

import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { screen: 'Planning', titleKey: 'common.tabs.planning', Icon: CalendarDays },
  { screen: 'Hours', titleKey: 'common.tabs.hours', Icon: Clock },
  { screen: 'Receipts', titleKey: 'common.tabs.receipts', Icon: ReceiptText },
  { screen: 'Tasks', titleKey: 'common.tabs.tasks', Icon: ListChecks },
  { screen: 'More', titleKey: 'common.tabs.more', Icon: LayoutGrid },
] as const;

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ screen, titleKey, Icon }) => (
        <Tab.Screen
          key={screen}
          name={`${screen}Tab`}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
          }}
        >
          {() => <TabStack initialRouteName={screen} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
