import { DAY_MS, toDatetime } from '@/domain/dates';

import { TEST_EMULATORS } from '../../dev/emulators/emulatorSets';
import {
  createPhonePage,
  launchChromium,
  openLinkOnPage,
  PREVIEW_URL,
  signInOnPage,
} from '../../dev/screenshots/previewPage';
import { seedDocument, seedUser, TEST_PASSWORD } from '../support/admin';
import { createShift, createTask, createTimeEntry } from '../support/builders';
import { registerCleanup } from '../support/cleanup';
import { FIXED_DATE } from '../support/fixedDate';
import { seedNamedProject } from '../support/seeds';
import { waitForDocument } from '../support/serverAssertions';
import { waitUntil } from '../support/waitUntil';
import { createWebChannelTracker, TERMINATE_REQUEST_PATTERN } from '../support/webChannels';

// These tests cover what the acceptance tests replace: the bundled app, and the real lists, sheets,
// swipe gestures and toasts.

jest.setTimeout(120_000);

let browser;

beforeAll(async () => {
  browser = await launchChromium();
  registerCleanup(() => browser.close());
});

async function trackWebChannels(page) {
  const webChannels = createWebChannelTracker(TEST_EMULATORS.ports.firestore);
  await page.route(TERMINATE_REQUEST_PATTERN, (route) => route.abort());
  page.on('requestfinished', async (request) => {
    if (request.method() !== 'POST' || !request.url().includes('/Listen/channel')) return;
    // A reload or the end of the test discards the body, which only a handshake needs.
    const response = await request
      .response()
      .then((result) => result.text())
      .catch(() => '');
    webChannels.recordRequest(`${request.url()} ${request.postData()}`, response);
  });
  return webChannels;
}

async function openSignedInApp() {
  const user = await seedUser();
  const project = await seedNamedProject();
  const page = await createPhonePage(browser);
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  const webChannels = await trackWebChannels(page);
  registerCleanup(async () => {
    await page.close();
    await webChannels.terminateAllChannels();
    expect(pageErrors).toEqual([]);
  });
  await page.goto(`${PREVIEW_URL}/?emulators=test`);
  await signInOnPage(page, user.email, TEST_PASSWORD);
  // This page bypasses the emulator lock, so a test may write only when its listeners are live.
  await expectVisible(page.getByText(/^Last synced/));
  return { page, user, project };
}

function seedShift(user, project) {
  const start = Date.now() + DAY_MS;
  return seedDocument('shifts', createShift({ userId: user.id, projectId: project.id, start }));
}

function expectVisible(locator) {
  return waitUntil(async () => expect(await locator.first().isVisible()).toBe(true));
}

async function dragLeft(page, locator) {
  const { y, height } = await locator.boundingBox();
  await page.mouse.move(300, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(120, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

it('shows a new shift without a refresh', async () => {
  const { page, user, project } = await openSignedInApp();
  await expectVisible(page.getByText('No upcoming shifts'));

  await seedShift(user, project);

  await expectVisible(page.getByText(project.name));
});

it('shows the cached shifts after a reload when the server never answers', async () => {
  const { page, user, project } = await openSignedInApp();
  const shift = await seedShift(user, project);
  await page.waitForFunction(
    (ids) => ids.every((id) => JSON.stringify(localStorage).includes(id)),
    [`\\"id\\":\\"${shift.id}`, project.name],
  );

  const emulatorPorts = Object.values(TEST_EMULATORS.ports);
  await page.route(
    (url) => emulatorPorts.includes(Number(url.port)),
    () => undefined,
  );
  await page.reload();

  await expectVisible(page.getByText(project.name));
});

it('sends a task that was ticked offline when the connection returns', async () => {
  const { page, user, project } = await openSignedInApp();
  const task = await seedDocument(
    'tasks',
    createTask({ projectId: project.id, assigneeId: user.id }),
  );
  await page.getByRole('tab', { name: 'Tasks' }).click();
  const checkbox = page.getByRole('checkbox', { name: task.title });
  await expectVisible(checkbox);

  await page.context().setOffline(true);
  await checkbox.click();
  await expectVisible(page.getByText('Pending'));
  await page.context().setOffline(false);

  await waitForDocument('tasks', task.id, { done: true });
});

it('deletes a time entry after a swipe and a confirmation', async () => {
  const { page, user, project } = await openSignedInApp();
  const start = toDatetime(FIXED_DATE);
  await page.evaluate((now) => window.showday.clock.setTime(now), start + DAY_MS);
  const entry = await seedDocument(
    'timeEntries',
    createTimeEntry({ userId: user.id, projectId: project.id, start }),
  );
  await openLinkOnPage(page, 'showday://hours');
  const row = page.getByRole('button', { name: project.name });
  await row.scrollIntoViewIfNeeded();

  await dragLeft(page, row);
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Delete entry' }).click();

  await expectVisible(page.getByRole('button', { name: 'Undo' }));
  await waitForDocument('timeEntries', entry.id, { deleted: true });
});
