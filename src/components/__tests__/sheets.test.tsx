import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { renderComponent } from '../../../tests/support/renderComponent';
import { ConfirmSheet } from '../ConfirmSheet';
import { FormSheet } from '../FormSheet';
import { MultiPickerSheet, PickerSheet } from '../PickerSheet';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';

const NAMES = ['Anna', 'Bram', 'Cas', 'Daan', 'Eva', 'Femke', 'Gijs', 'Zoë de Wit'];
const OPTIONS = NAMES.map((name) => ({ id: name, label: name }));

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

afterEach(() => jest.restoreAllMocks());

describe('Sheet', () => {
  it('renders no content while closed', () => {
    renderComponent(
      <Sheet isOpen={false} onClose={jest.fn()} title="Title">
        <Text>Content</Text>
      </Sheet>,
    );
    expect(screen.queryByText('Content')).not.toBeOnTheScreen();
  });

  it('consumes the hardware back button and calls onClose', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    renderComponent(
      <Sheet isOpen onClose={onClose} title="Title">
        <Text>Content</Text>
      </Sheet>,
    );

    const [, onBackPress] = addEventListener.mock.lastCall;
    act(() => void expect(onBackPress()).toBe(true));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("calls onClose for VoiceOver's escape gesture", () => {
    const onClose = jest.fn();
    renderComponent(
      <Sheet isOpen onClose={onClose} title="Title">
        <Text>Content</Text>
      </Sheet>,
    );
    fireEvent(screen.getByText('Content'), 'accessibilityEscape');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    { isModal: true, hiddenViewCount: 1 },
    { isModal: false, hiddenViewCount: 0 },
  ])('hides the screens from TalkBack only if modal (isModal: $isModal)', (testCase) => {
    renderComponent(
      <Sheet isOpen isModal={testCase.isModal} onClose={jest.fn()} title="Title">
        <Text>Content</Text>
      </Sheet>,
    );
    const hiddenViews = screen.UNSAFE_root.findAll(
      ({ type, props }) =>
        type === 'View' && props.importantForAccessibility === 'no-hide-descendants',
    );
    expect(hiddenViews).toHaveLength(testCase.hiddenViewCount);
  });

  it('calls onClose when another screen opens', () => {
    const Stack = createNativeStackNavigator();
    const navigationRef = createNavigationContainerRef();
    const onClose = jest.fn();
    renderComponent(
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Owner">
            {() => (
              <Sheet isOpen onClose={onClose} title="Title">
                <Text>Content</Text>
              </Sheet>
            )}
          </Stack.Screen>
          <Stack.Screen name="Linked">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    act(() => navigationRef.navigate('Linked'));
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('ConfirmSheet', () => {
  it('calls onConfirm once for two presses', () => {
    const onConfirm = jest.fn();
    renderComponent(
      <ConfirmSheet
        isOpen
        onClose={jest.fn()}
        title="Delete?"
        confirmLabel="Delete"
        onConfirm={onConfirm}
      />,
    );
    pressButton('Delete');
    pressButton('Delete');
    expect(onConfirm).toHaveBeenCalledTimes(1);
  });
});

describe('FormSheet', () => {
  function renderFormSheet(isDirty) {
    const onClose = jest.fn();
    renderComponent(
      <FormSheet isOpen isDirty={isDirty} onClose={onClose} title="Title">
        <Text>Content</Text>
      </FormSheet>,
    );
    pressButton('Close');
    return onClose;
  }

  it('keeps the focused input mounted when the first character makes it dirty', () => {
    function NoteSheet() {
      const [note, setNote] = useState('');
      return (
        <FormSheet isOpen isDirty={note !== ''} onClose={jest.fn()} title="Title">
          <TextField label="Note" value={note} onChangeText={setNote} />
        </FormSheet>
      );
    }
    renderComponent(<NoteSheet />);
    const input = screen.getByLabelText('Note');

    fireEvent.changeText(input, 'a');

    expect(screen.getByLabelText('Note') === input).toBe(true);
  });

  it('closes without confirmation when it is not dirty', () => {
    expect(renderFormSheet(false)).toHaveBeenCalled();
  });

  it('stays open when the discard confirmation is cancelled', () => {
    const onClose = renderFormSheet(true);
    pressButton('Keep editing');
    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes when the discard is confirmed', () => {
    const onClose = renderFormSheet(true);
    pressButton('Discard');
    expect(onClose).toHaveBeenCalled();
  });
});

describe('PickerSheet', () => {
  function renderPicker() {
    const callbacks = { onSelect: jest.fn(), onClose: jest.fn() };
    renderComponent(
      <PickerSheet isOpen title="Person" options={OPTIONS} selectedId="Anna" {...callbacks} />,
    );
    return callbacks;
  }

  it('reports the pressed option and closes', () => {
    const { onSelect, onClose } = renderPicker();
    fireEvent.press(screen.getByRole('radio', { name: 'Bram' }));
    expect(onSelect).toHaveBeenCalledWith('Bram');
    expect(onClose).toHaveBeenCalled();
  });

  it('searches regardless of case, accents and word order', () => {
    renderPicker();
    fireEvent.changeText(screen.getByLabelText('Search'), 'WIT zoe');
    expect(screen.getByRole('radio')).toHaveTextContent('Zoë de Wit');
  });

  it('shows a message when no option matches', () => {
    renderPicker();
    fireEvent.changeText(screen.getByLabelText('Search'), 'xyz');
    expect(screen.getByText('No results')).toBeOnTheScreen();
  });
});

describe('MultiPickerSheet', () => {
  function PeoplePicker() {
    const [selectedIds, setSelectedIds] = useState(['Anna']);
    return (
      <MultiPickerSheet
        isOpen
        onClose={jest.fn()}
        title="People"
        options={OPTIONS}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
    );
  }

  it('toggles the pressed options', () => {
    renderComponent(<PeoplePicker />);
    fireEvent.press(screen.getByRole('checkbox', { name: 'Anna' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Cas' }));
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('Cas');
  });
});
