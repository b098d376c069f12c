import { fireEvent, screen } from '@testing-library/react-native';

import { deactivateUser, seedUser } from '../support/admin';
import { renderApp, renderSignedInApp, submitSignIn } from '../support/app';
import { createDevice } from '../support/device';
import { pressButton } from '../support/gestures';

async function launchEmptyInstall() {
  const device = await createDevice();
  await renderApp(device);
  await screen.findByLabelText('Email');
  return device;
}

describe('sign-in', () => {
  it('shows "No upcoming shifts" to a new account', async () => {
    await renderSignedInApp(await seedUser());
    expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
  });

  it('has no sign-up option', async () => {
    await launchEmptyInstall();
    expect(screen.queryByText(/sign.?up|register|create (an )?account/i)).not.toBeOnTheScreen();
  });

  it('accepts an email with capitals and surrounding whitespace', async () => {
    const user = await seedUser();
    await launchEmptyInstall();
    await submitSignIn(` ${user.email.toUpperCase()} `);
    expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
  });

  it('shows an error under each empty field', async () => {
    await launchEmptyInstall();
    await submitSignIn('', '');
    expect(await screen.findByText('Enter your email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('shows "Wrong credentials" for a wrong password', async () => {
    const user = await seedUser();
    await launchEmptyInstall();
    await submitSignIn(user.email, 'wrong-password');
    expect(await screen.findByText('Wrong credentials')).toBeOnTheScreen();
  });

  it('shows "Account deactivated" for a deactivated account', async () => {
    const user = await seedUser();
    await deactivateUser(user.id);
    await launchEmptyInstall();
    await submitSignIn(user.email);
    expect(await screen.findByText('Account deactivated')).toBeOnTheScreen();
  });

  it('shows "Connect to sign in" when offline', async () => {
    (await launchEmptyInstall()).goOffline();
    await submitSignIn('sam@example.com');
    expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
  });

  it('reveals the password on request', async () => {
    await launchEmptyInstall();
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('password reset', () => {
  function requestResetLink(email) {
    fireEvent.changeText(screen.getByLabelText('Email'), email);
    pressButton('Forgot password?');
    pressButton('Send link');
  }

  it('confirms the request for the email from the sign-in form', async () => {
    const { email } = await seedUser();
    await launchEmptyInstall();
    requestResetLink(email);
    expect(
      await screen.findByText(`If ${email} has an account, the link is on its way.`),
    ).toBeOnTheScreen();
  });

  it('gives the same confirmation for an unknown email', async () => {
    await launchEmptyInstall();
    requestResetLink('unknown@example.com');
    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  });

  it('says that it needs a connection when offline', async () => {
    (await launchEmptyInstall()).goOffline();
    requestResetLink('sam@example.com');
    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });
});
