import { act, screen } from '@testing-library/react-native';

import * as textModule from '@/components/Text';
import { HOUR_MS, MINUTE_MS } from '@/domain/dates';

import { seedDocument, seedUser } from '../support/admin';
import { renderApp } from '../support/app';
import { createProject, createShift } from '../support/builders';
import { pickTime, pressButton } from '../support/gestures';
import { HOURS_NOW, openHoursTab, renderHoursTab, waitForSingleEntry } from '../support/hours';

async function renderRunningTimer(elapsedMs) {
  const user = await seedUser();
  const device = await renderHoursTab(user, [{ start: HOURS_NOW - elapsedMs, running: true }]);
  return { user, device };
}

async function clockIn() {
  pressButton('Clock in');
  await screen.findByRole('button', { name: 'Clock out' });
}

afterEach(() => jest.restoreAllMocks());

describe('live timer', () => {
  it('survives a force-quit and adds its minutes to the week total', async () => {
    const user = await seedUser();
    const device = await renderHoursTab(user);
    await clockIn();

    await device.quit();
    device.clock.advanceBy(10 * MINUTE_MS);
    await renderApp(device);
    await openHoursTab();
    expect(screen.getByText('0:10:00')).toBeOnTheScreen();
    expect(screen.getByTestId('week-total')).toHaveTextContent('0h');
    pressButton('Clock out');

    await waitForSingleEntry(user, {
      start: HOURS_NOW,
      end: HOURS_NOW + 10 * MINUTE_MS,
      running: false,
    });
    expect(screen.getByTestId('week-total')).toHaveTextContent('10m');
  });

  it('keeps one running entry without an error after repeated taps', async () => {
    const user = await seedUser();
    const device = await renderHoursTab(user);
    pressButton('Clock in');
    await clockIn();
    device.clock.advanceBy(200);
    pressButton('Clock out');

    await waitForSingleEntry(user, { running: true });
    expect(screen.getByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
    expect(screen.queryByText(/already clocked in/)).not.toBeOnTheScreen();
  });

  it('takes the project of the current shift', async () => {
    const user = await seedUser();
    const project = await seedDocument('projects', createProject({ name: 'Timer Gala' }));
    await seedDocument(
      'shifts',
      createShift({ userId: user.id, projectId: project.id, start: HOURS_NOW }),
    );
    await renderHoursTab(user);
    await screen.findByText('Timer Gala');
    await clockIn();
    await waitForSingleEntry(user, { projectId: project.id });
  });

  it('subtracts the current break at clock-out', async () => {
    const { user, device } = await renderRunningTimer(HOUR_MS);
    pressButton('Start break');
    await screen.findByText('On break');
    device.clock.advanceBy(20 * MINUTE_MS);
    pressButton('Clock out');
    await waitForSingleEntry(user, { running: false, breakMinutes: 20, breakStartedAt: null });
  });

  it('clocks out and opens the form when the clock is before the start', async () => {
    const { user } = await renderRunningTimer(-HOUR_MS);
    pressButton('Clock out');
    expect(await screen.findByText('Edit entry')).toBeOnTheScreen();
    await waitForSingleEntry(user, { running: false });
  });

  it('asks for a correction after 16 hours', async () => {
    await renderRunningTimer(16 * HOUR_MS + MINUTE_MS);
    pressButton('Correct entry');
    expect(await screen.findByText('Edit entry')).toBeOnTheScreen();
  });

  it('requires a corrected end after 24 hours', async () => {
    const { user, device } = await renderRunningTimer(27 * HOUR_MS);
    pressButton('Clock out');
    await pickTime(device, await screen.findByRole('button', { name: 'End' }), '17:00');
    pressButton('Save');
    await waitForSingleEntry(user, {
      running: false,
      start: Date.parse('2027-01-12T09:00'),
      end: Date.parse('2027-01-12T17:00'),
    });
  });

  it('renders only the timer text on a tick', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    const { device } = await renderRunningTimer(2 * HOUR_MS);
    // Offline, no snapshot can cause a render.
    await act(async () => device.goOffline());
    device.clock.advanceBy(1000);
    await screen.findByText('2:00:01');
    renderText.mockClear();

    device.clock.advanceBy(1000);
    await screen.findByText('2:00:02');
    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['2:00:02']);
  });
});
