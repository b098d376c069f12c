import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../tests/support/renderComponent';
import { CameraDeniedState } from '../CameraDeniedState';
import { ErrorBoundary } from '../ErrorBoundary';
import { QueryState } from '../QueryState';
import { Text } from '../Text';
import { showUndoToast } from '../toasts';

afterEach(() => jest.restoreAllMocks());

describe('QueryState', () => {
  function renderQueryState(status) {
    const onRetry = jest.fn();
    renderComponent(
      <QueryState status={status} onRetry={onRetry}>
        <Text>Content</Text>
      </QueryState>,
    );
    return onRetry;
  }

  it('renders a skeleton instead of the children while loading', () => {
    renderQueryState('loading');
    expect(screen.getByLabelText('Loading')).toBeBusy();
    expect(screen.queryByText('Content')).not.toBeOnTheScreen();
  });

  it.each(['offline', 'error'])('offers a retry for status %s', (status) => {
    const onRetry = renderQueryState(status);
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(onRetry).toHaveBeenCalledTimes(1);
  });
});

describe('CameraDeniedState', () => {
  it('opens the system settings', () => {
    const { links } = renderComponent(<CameraDeniedState />);
    fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
    expect(links.settingsOpenCount).toBe(1);
  });
});

describe('ErrorBoundary', () => {
  const error = new Error('render failed');

  function renderFailingChild() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const Child = jest.fn(() => {
      throw error;
    });
    return {
      Child,
      ...renderComponent(
        <ErrorBoundary>
          <Child />
        </ErrorBoundary>,
      ),
    };
  }

  it('reports the error', () => {
    expect(renderFailingChild().reportedErrors).toEqual([error]);
  });

  it('mounts the children again on reset', () => {
    renderFailingChild().Child.mockImplementation(() => <Text>Content</Text>);
    fireEvent.press(screen.getByRole('button', { name: 'Back to Planning' }));
    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});

describe('showUndoToast', () => {
  it('calls onUndo and dismisses the toast', () => {
    const onUndo = jest.fn();
    renderComponent(<Text>Content</Text>);
    act(() => showUndoToast('Entry deleted', onUndo));
    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Entry deleted')).not.toBeOnTheScreen();
  });
});
