import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../../../tests/support/renderComponent';
import { FormScreen } from '../FormScreen';
import { TextField } from '../TextField';

const Stack = createNativeStackNavigator();

function ListScreen() {
  return null;
}

function NoteScreen() {
  const [note, setNote] = useState('');
  const [isFinished, setIsFinished] = useState(false);
  return (
    <FormScreen
      title="New note"
      submitLabel="Save"
      onSubmit={() => setIsFinished(true)}
      isDirty={note !== ''}
      isFinished={isFinished}
    >
      <TextField label="Note" value={note} onChangeText={setNote} />
    </FormScreen>
  );
}

function renderForm(note) {
  renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Note' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Note" component={NoteScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  fireEvent.changeText(screen.getByLabelText('Note'), note);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function queryForm() {
  return screen.queryByText('New note', { includeHiddenElements: true });
}

describe('FormScreen', () => {
  it('goes back without confirmation when it is not dirty', () => {
    renderForm('');
    pressButton('Back');
    expect(queryForm()).toBeNull();
  });

  it('keeps the input when the discard confirmation is cancelled', () => {
    renderForm('Dock 3');
    pressButton('Back');
    pressButton('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dock 3');
  });

  it('goes back when the discard is confirmed', () => {
    renderForm('Dock 3');
    pressButton('Back');
    pressButton('Discard');
    expect(queryForm()).toBeNull();
  });

  it('goes back without confirmation when isFinished becomes true', () => {
    renderForm('Dock 3');
    pressButton('Save');
    expect(queryForm()).toBeNull();
  });
});
