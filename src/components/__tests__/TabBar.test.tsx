import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '../../../tests/support/renderComponent';
import { TabBar } from '../TabBar';

const Tab = createBottomTabNavigator();

test("groups the tabs under the role that the platform's screen reader announces", () => {
  renderComponent(
    <NavigationContainer>
      <Tab.Navigator tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Hours">{() => null}</Tab.Screen>
      </Tab.Navigator>
    </NavigationContainer>,
  );

  const accessibilityRole = Platform.select({ ios: 'tabbar', android: 'tablist' });
  expect(screen.UNSAFE_getByProps({ accessibilityRole }).props.collapsable).toBe(false);
});
