import { act, fireEvent, render, screen, type RenderResult } from '@testing-library/react-native';

import type { User } from '@/domain/schemas/user';

import { App } from '../../App';
import { TEST_PASSWORD } from './admin';
import { createDevice, type Device } from './device';
import { pressButton } from './gestures';
import { waitUntil } from './waitUntil';

/** Launches the app. `screen` refers to the app that was launched last. */
export async function renderApp(device: Device): Promise<RenderResult> {
  const view = render(<App services={device.services} />);
  device.onQuit(() => view.unmount());
  // Lets the app read the phone's storage.
  await act(async () => undefined);
  return view;
}

/** Force-quits the app and launches it again. */
export async function restartApp(device: Device): Promise<RenderResult> {
  await device.quit();
  return renderApp(device);
}

/** Fills in the sign-in form and submits it, without waiting for the result. */
export async function submitSignIn(email: string, password = TEST_PASSWORD): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  pressButton('Sign in');
}

export async function signIn(user: Pick<User, 'email'>): Promise<void> {
  await submitSignIn(user.email);
  await waitUntil(() => expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen());
  await act(async () => undefined);
}

/** Installs the app on a new phone, calls `configureDevice` before the launch, and signs `user` in. */
export async function renderSignedInApp(
  user: Pick<User, 'email'>,
  configureDevice?: (device: Device) => void,
): Promise<Device> {
  const device = await createDevice();
  configureDevice?.(device);
  await renderApp(device);
  await signIn(user);
  return device;
}

/** Opens a deep link, such as `showday://hours`, in the running app. */
export async function openLink(device: Device, url: string): Promise<void> {
  await waitUntil(() => act(async () => expect(device.links.emitUrl(url)).toBe(true)));
}

/** Calls `renderSignedInApp`, then opens `url`. */
export async function renderAppAtLink(
  user: Pick<User, 'email'>,
  url: string,
  configureDevice?: (device: Device) => void,
): Promise<Device> {
  const device = await renderSignedInApp(user, configureDevice);
  await openLink(device, url);
  return device;
}
