import { screen } from '@testing-library/react-native';

import { deactivateUser, seedUser } from '../support/admin';
import { renderApp, renderSignedInApp } from '../support/app';

async function signInNewUser() {
  const user = await seedUser();
  const device = await renderSignedInApp(user);
  await screen.findByText(/^Last synced/);
  return { user, device };
}

async function expectDeactivationNotice() {
  expect(await screen.findByText('Account deactivated')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
}

describe('a deactivated account', () => {
  it('is signed out with a notice while the app runs', async () => {
    const { user } = await signInNewUser();
    await deactivateUser(user.id);
    await expectDeactivationNotice();
  });

  it('is signed out with a notice at the next launch', async () => {
    const { user, device } = await signInNewUser();
    await device.quit();
    await deactivateUser(user.id);
    await renderApp(device);
    await expectDeactivationNotice();
  });

  it('is signed out with a notice when the phone reconnects', async () => {
    const { user, device } = await signInNewUser();
    device.goOffline();
    await deactivateUser(user.id);
    device.goOnline();
    await expectDeactivationNotice();
  });
});
