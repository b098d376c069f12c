import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../tests/support/renderComponent';
import { Sheet } from '../Sheet';

const mockModal = { present: jest.fn(), dismiss: jest.fn() };

jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    ...jest.requireActual('../../../tests/support/mocks/bottomSheet'),
    BottomSheetModal({ ref }) {
      useImperativeHandle(ref, () => mockModal);
      return null;
    },
  };
});

function createSheet(isOpen) {
  return (
    <Sheet isOpen={isOpen} onClose={jest.fn()} title="Title">
      {null}
    </Sheet>
  );
}

test('exits through dismiss, whose animation a scrim press cannot interrupt', () => {
  renderComponent(createSheet(true));

  screen.rerender(createSheet(false));

  expect(mockModal.dismiss).toHaveBeenCalledTimes(1);
});
