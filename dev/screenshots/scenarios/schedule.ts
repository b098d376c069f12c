import { openLinkOnPage } from '../previewPage';
import { relaunchApp, relaunchWithLongNames } from '../relaunch';
import type { Scenario, ScenarioContext } from '../scenario';

const SCHEDULE = { user: 'noor', link: 'showday://planner/schedule' } as const;

const RECONNECT_TIMEOUT_MS = 90_000;

async function waitForStoredShifts({ page }: ScenarioContext): Promise<void> {
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => /companyShifts.*manifest/.test(key)),
  );
}

async function openNewShift({ tap, t }: ScenarioContext): Promise<void> {
  await tap(t('schedule.addShift'));
}

async function openPeoplePicker(context: ScenarioContext): Promise<void> {
  const { tap, t } = context;
  await openNewShift(context);
  await tap(t('schedule.editor.project'));
  await tap(/Gala/);
  await tap(t('schedule.editor.choosePeople'));
  await tap(/^Kwame/);
  await tap(/^Daan/);
}

/** Opens the editor on a stored shift that differs from the server's, and then reconnects. */
async function openOutdatedShift(
  context: ScenarioContext,
  field: 'id' | 'updatedAt',
): Promise<void> {
  const { page, tap, t } = context;
  await waitForStoredShifts(context);
  await page.addInitScript((name) => {
    for (const [key, value] of Object.entries<string>(localStorage)) {
      if (!key.includes('/companyShifts')) continue;
      const changeField = (property: string, stored: unknown): unknown =>
        property === name ? { id: `${stored}-removed`, updatedAt: 1 }[name] : stored;
      localStorage.setItem(key, JSON.stringify(JSON.parse(value, changeField)));
    }
  }, field);
  await page.route(/google\.firestore/, (route) => route.abort('internetdisconnected'));
  await relaunchApp(page);
  await openLinkOnPage(page, SCHEDULE.link);
  await tap(/^Kwame/);
  await page.unroute(/google\.firestore/);
  const titleKey = field === 'id' ? 'cancelledTitle' : 'changedTitle';
  await page.getByText(t(`schedule.editor.${titleKey}`)).waitFor({ timeout: RECONNECT_TIMEOUT_MS });
}

export const scenarios: Scenario[] = [
  { ...SCHEDULE, name: 'day' },
  { ...SCHEDULE, name: 'offline', isOffline: true },
  {
    ...SCHEDULE,
    name: 'offline-without-cache',
    isOffline: true,
    steps: ({ tap, t }) => tap(t('common.nextWeek')),
  },
  {
    ...SCHEDULE,
    name: 'empty',
    async steps({ tap, t }) {
      for (let count = 0; count < 5; count += 1) await tap(t('common.nextWeek'));
    },
  },
  {
    ...SCHEDULE,
    name: 'no-matches',
    async steps({ tap, fill, t }) {
      await tap(t('review.everyone'));
      await fill(t('common.search'), 'Yara');
      await tap(/^Yara/);
    },
  },
  { ...SCHEDULE, name: 'project-filter', steps: ({ tap, t }) => tap(t('schedule.allProjects')) },
  {
    ...SCHEDULE,
    name: 'editor-errors',
    async steps(context) {
      await openNewShift(context);
      await context.tap(context.t('schedule.editor.save', { count: 1 }));
    },
  },
  { ...SCHEDULE, name: 'people-picker', steps: openPeoplePicker },
  {
    ...SCHEDULE,
    name: 'editor-new',
    async steps(context) {
      await openPeoplePicker(context);
      await context.tap(context.t('common.doneWithCount', { count: 2 }));
    },
  },
  { ...SCHEDULE, name: 'editor-offline', isOffline: true, steps: ({ tap }) => tap(/^Kwame/) },
  {
    ...SCHEDULE,
    name: 'editor-actions',
    async steps({ tap, scrollToEnd }) {
      await tap(/^Kwame/);
      await scrollToEnd();
    },
  },
  {
    ...SCHEDULE,
    name: 'cancel',
    async steps({ tap, t }) {
      await tap(/^Kwame/);
      await tap(t('schedule.cancel.action'));
    },
  },
  {
    ...SCHEDULE,
    name: 'long-names',
    async steps(context) {
      await waitForStoredShifts(context);
      await relaunchWithLongNames(context.page, SCHEDULE.link);
      await context.scrollToEnd();
    },
  },
  { ...SCHEDULE, name: 'day-end', steps: ({ scrollToEnd }) => scrollToEnd() },
  {
    ...SCHEDULE,
    name: 'editor-changed',
    steps: (context) => openOutdatedShift(context, 'updatedAt'),
  },
  { ...SCHEDULE, name: 'editor-cancelled', steps: (context) => openOutdatedShift(context, 'id') },
];
