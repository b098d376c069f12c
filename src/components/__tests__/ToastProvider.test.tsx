import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Toaster } from 'sonner-native';

import { renderComponent } from '../../../tests/support/renderComponent';
import { ScreenFooter } from '../ScreenFooter';
import { Text } from '../Text';

const FOOTER_HEIGHT = 200;
const TAB_BAR_HEIGHT = 60;

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef<{ Empty: undefined }>();

function FooterScreen() {
  return (
    <ScreenFooter>
      <Text>Footer</Text>
    </ScreenFooter>
  );
}

function EmptyScreen() {
  return null;
}

function renderFooter(tabBarHeight?) {
  renderComponent(
    <NavigationContainer ref={navigationRef}>
      <BottomTabBarHeightContext value={tabBarHeight}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Footer" component={FooterScreen} />
          <Stack.Screen name="Empty" component={EmptyScreen} />
        </Stack.Navigator>
      </BottomTabBarHeightContext>
    </NavigationContainer>,
  );
  fireEvent(screen.getByText('Footer'), 'layout', {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
}

function getToastOffset() {
  return screen.UNSAFE_getAllByType(Toaster)[0].props.offset;
}

test('positions toasts above the footer', () => {
  renderFooter();
  expect(getToastOffset()).toBeGreaterThan(FOOTER_HEIGHT);
});

test('adds the height of the tab bar for a footer in a tab', () => {
  renderFooter(TAB_BAR_HEIGHT);
  expect(getToastOffset()).toBeGreaterThan(FOOTER_HEIGHT + TAB_BAR_HEIGHT);
});

test('ignores the footer of a screen that is not focused', () => {
  renderFooter();
  act(() => navigationRef.navigate('Empty'));
  expect(getToastOffset()).toBeLessThan(FOOTER_HEIGHT);
});
