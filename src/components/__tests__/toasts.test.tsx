import { act, screen } from '@testing-library/react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { renderComponent } from '../../../tests/support/renderComponent';
import { Text } from '../Text';
import { showErrorToast, showSuccessToast } from '../toasts';

jest.mock('sonner-native', () => jest.requireActual('sonner-native'));

beforeEach(() => jest.useFakeTimers());

test.each([
  ['Saved', showSuccessToast],
  ['Not saved', showErrorToast],
])('shows "%s" outside the window overlay, which is modal for VoiceOver', (message, showToast) => {
  renderComponent(<Text>Screen</Text>);

  act(() => showToast(message));

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(FullWindowOverlay)).toBeNull();
});
