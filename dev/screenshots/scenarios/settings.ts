import { HOUR_MS, toDatetime, toLocalDate } from '@/domain/dates';
import { createRunningEntry, stopTimer } from '@/domain/hours/timer';
import type { Mutation } from '@/domain/sync/mutation';
import { getQueueKeyPrefix, PREFERENCES_KEY } from '@/repositories/storageKeys';

import { openLinkOnPage } from '../previewPage';
import { relaunchApp, relaunchWithLongNames } from '../relaunch';
import type { Scenario, ScenarioContext } from '../scenario';

const SETTINGS_LINK = 'showday://settings';
const SYNC_LINK = 'showday://sync';
const USER_ID = 'sam';

async function relaunchWithRecords(
  { page }: ScenarioContext,
  records: [string, unknown][],
): Promise<void> {
  await page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
  }, records);
  await relaunchApp(page);
}

function relaunchLocked(context: ScenarioContext): Promise<void> {
  return relaunchWithRecords(context, [[PREFERENCES_KEY, { lockEnabledUserIds: [USER_ID] }]]);
}

/** The queue never sends a rejected mutation, so these do not change the demo data. */
function createRejectedMutations(): Mutation[] {
  const date = toLocalDate(Date.now());
  const start = toDatetime(date, '08:00');
  const runningEntry = createRunningEntry({
    id: 'rejected-entry',
    userId: USER_ID,
    start,
    shift: null,
  });
  const entry = {
    ...stopTimer(runningEntry, start + 9 * HOUR_MS),
    projectId: 'gala',
    breakMinutes: 30,
  };
  const reading = {
    id: 'rejected-reading',
    userId: USER_ID,
    vehicleId: 'box-truck',
    km: 198_870,
    date,
    updatedAt: null,
    recentMutationIds: [],
  };
  const envelope = { createdAt: start, expectedVersions: [null] };
  return [
    {
      ...envelope,
      id: 'first',
      sequence: 1,
      collection: 'timeEntries',
      documentId: entry.id,
      document: entry,
      state: {
        status: 'rejected',
        reason: 'conflict',
        serverDocument: { ...entry, end: start + 8 * HOUR_MS, reviewStatus: 'reviewed' },
      },
    },
    {
      ...envelope,
      id: 'second',
      sequence: 2,
      collection: 'odometerLogs',
      documentId: reading.id,
      document: reading,
      state: { status: 'rejected', reason: 'refused', serverDocument: null },
    },
  ];
}

async function openRejectedChanges(context: ScenarioContext): Promise<void> {
  await relaunchWithRecords(
    context,
    createRejectedMutations().map((mutation) => [
      getQueueKeyPrefix(USER_ID) + mutation.id,
      mutation,
    ]),
  );
  await openLinkOnPage(context.page, SYNC_LINK);
}

async function tickTaskAndOpen({ page }: ScenarioContext, link: string): Promise<void> {
  await page.getByRole('checkbox').first().click();
  await openLinkOnPage(page, link);
}

export const scenarios: Scenario[] = [
  { name: 'overview', link: SETTINGS_LINK },
  { name: 'overview-end', link: SETTINGS_LINK, steps: ({ scrollToEnd }) => scrollToEnd() },
  {
    name: 'permission-denied',
    user: 'mila',
    link: SETTINGS_LINK,
    configure: (fakes) => {
      fakes.push.permission = 'denied';
    },
  },
  {
    name: 'no-passcode',
    link: SETTINGS_LINK,
    configure: (fakes) => {
      fakes.biometrics.kind = null;
    },
    steps: ({ scrollToEnd }) => scrollToEnd(),
  },
  {
    name: 'permission-explanation',
    configure: (fakes) => {
      fakes.push.permission = 'undetermined';
    },
  },
  {
    name: 'shift-reminder',
    link: SETTINGS_LINK,
    steps: ({ tap, t }) => tap(t('settings.notifications.shiftReminder')),
  },
  {
    name: 'sign-out-pending',
    link: 'showday://tasks',
    isOffline: true,
    async steps(context) {
      await tickTaskAndOpen(context, SETTINGS_LINK);
      await context.tap(context.t('settings.signOut.action'));
    },
  },
  {
    name: 'lock',
    configure: (fakes) => void fakes.biometrics.nextResults.push('interrupted'),
    steps: relaunchLocked,
  },
  {
    name: 'lock-without-passcode',
    configure: (fakes) => {
      fakes.biometrics.kind = null;
    },
    steps: relaunchLocked,
  },
  {
    name: 'storage-error',
    configure: () => {
      Storage.prototype.getItem = () => {
        throw new Error('The storage cannot be read');
      };
    },
  },
  { name: 'notifications', link: 'showday://notifications' },
  { name: 'notifications-empty', user: 'yara', link: 'showday://notifications' },
  { name: 'sync', link: SYNC_LINK },
  {
    name: 'sync-pending',
    link: 'showday://tasks',
    isOffline: true,
    steps: (context) => tickTaskAndOpen(context, SYNC_LINK),
  },
  { name: 'sync-rejected', steps: openRejectedChanges },
  {
    name: 'sync-discard',
    async steps(context) {
      await openRejectedChanges(context);
      await context.tap(context.t('sync.discard.action'));
    },
  },
  { name: 'long-names', steps: ({ page }) => relaunchWithLongNames(page, SETTINGS_LINK) },
];
