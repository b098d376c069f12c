import { screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';

import { renderComponent } from '../../../tests/support/renderComponent';
import { SwipeableRow } from '../SwipeableRow';
import { Text } from '../Text';

const mockMethods = { reset: jest.fn(), close: jest.fn() };

jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return function Swipeable({ ref, children }) {
    useImperativeHandle(ref, () => mockMethods);
    return children;
  };
});

const ACTION = { label: 'Delete', icon: Trash, tone: 'danger', onPress: jest.fn() };

function createRow(itemId) {
  return (
    <SwipeableRow itemId={itemId} action={ACTION}>
      {() => <Text>{itemId}</Text>}
    </SwipeableRow>
  );
}

test.each([
  ['resets the position', 'reset'],
  ['disables the tap gesture', 'close'],
])('%s of a recycled row with %s', (_effect, methodName) => {
  renderComponent(createRow('a'));
  mockMethods[methodName].mockClear();

  screen.rerender(createRow('b'));

  expect(mockMethods[methodName]).toHaveBeenCalledTimes(1);
});
