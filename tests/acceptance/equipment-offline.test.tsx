import { act, fireEvent, screen } from '@testing-library/react-native';

import { seedDocument, seedUser } from '../support/admin';
import { renderAppAtLink } from '../support/app';
import { createItem, createUniqueId, createVehicle } from '../support/builders';
import { findAndPress } from '../support/gestures';

async function openAndGoOffline(path, name) {
  const device = await renderAppAtLink(await seedUser(), `showday://${path}`);
  await screen.findByText(name);
  act(() => device.goOffline());
}

async function openItemOffline() {
  const item = await seedDocument('items', createItem({ name: createUniqueId('Spot') }));
  await openAndGoOffline(`warehouse/${item.id}`, item.name);
}

describe('equipment while offline', () => {
  it('shows the sync status on an item', async () => {
    await openItemOffline();
    expect(await screen.findByText(/^Offline · /)).toBeOnTheScreen();
  });

  it('shows the sync status on a vehicle', async () => {
    const name = createUniqueId('Van');
    const vehicle = await seedDocument('vehicles', createVehicle({ name }));
    await openAndGoOffline(`vehicles/${vehicle.id}`, name);
    expect(await screen.findByText(/^Offline · /)).toBeOnTheScreen();
  });

  it('shows the pending changes banner on an item after a damage report', async () => {
    await openItemOffline();
    await findAndPress('Report damage');
    fireEvent.changeText(await screen.findByLabelText('Description'), 'The lens is cracked');
    await findAndPress('Send report');
    expect(await screen.findByText('1 change will sync when you’re online')).toBeOnTheScreen();
  });
});
