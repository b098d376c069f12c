import { fireEvent, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';

import { renderComponent } from '../../../tests/support/renderComponent';
import { CardList } from '../CardList';
import { ListRow } from '../ListRow';
import { SwipeableRow } from '../SwipeableRow';
import { Text } from '../Text';

describe('CardList', () => {
  it('omits the header of a section without items', () => {
    const sections = [
      { key: 'today', title: 'Today', items: [] },
      { key: 'tomorrow', title: 'Tomorrow', items: [{ id: 'a' }] },
    ];
    renderComponent(<CardList sections={sections} renderItem={({ id }) => <Text>{id}</Text>} />);
    expect(screen.getByRole('heading')).toHaveTextContent('Tomorrow');
  });

  it('renders only the row whose item changed', () => {
    const renderItem = jest.fn(({ id }) => <Text>{id}</Text>);
    const unchangedItem = { id: 'a' };
    const changedItem = { id: 'b', done: true };
    renderComponent(
      <CardList
        sections={[{ key: 'all', items: [unchangedItem, { id: 'b' }] }]}
        renderItem={renderItem}
      />,
    );
    renderItem.mockClear();

    screen.rerender(
      <CardList
        sections={[{ key: 'all', items: [unchangedItem, changedItem] }]}
        renderItem={renderItem}
      />,
    );
    expect(renderItem.mock.calls).toEqual([[changedItem]]);
  });
});

describe('SwipeableRow', () => {
  it('offers its action as an accessibility action of the row', () => {
    const action = { label: 'Delete', icon: Trash, tone: 'danger', onPress: jest.fn() };
    renderComponent(
      <SwipeableRow itemId="a" action={action}>
        {(accessibilityProps) => (
          <ListRow title="Entry" onPress={jest.fn()} {...accessibilityProps} />
        )}
      </SwipeableRow>,
    );
    fireEvent(screen.getByRole('button', { name: 'Entry' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Delete' },
    });
    expect(action.onPress).toHaveBeenCalledTimes(1);
  });
});
