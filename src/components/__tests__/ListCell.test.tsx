import { render, screen } from '@testing-library/react-native';

import { ListCell } from '../ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 60 } } };

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" index={3} onLayout={onLayout} />);
  const handleLayout = screen.getByTestId('cell').props.onLayout;
  return { onLayout, emitLayout: () => handleLayout(LAYOUT_EVENT) };
}

describe('ListCell', () => {
  it('forwards a layout event', () => {
    const { onLayout, emitLayout } = renderCell();
    emitLayout();
    expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
  });

  it('ignores a layout event that arrives after unmount', () => {
    const { onLayout, emitLayout } = renderCell();
    screen.unmount();
    emitLayout();
    expect(onLayout).not.toHaveBeenCalled();
  });

  it('ignores a layout event of its previous index', () => {
    const { onLayout, emitLayout } = renderCell();
    screen.rerender(<ListCell testID="cell" index={2} onLayout={onLayout} />);
    emitLayout();
    expect(onLayout).not.toHaveBeenCalled();
  });
});
