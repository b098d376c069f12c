import { relaunchWithLongNames } from '../relaunch';
import type { Scenario, ScenarioContext } from '../scenario';

const SCHEDULE = { user: 'noor', link: 'showday://planner/schedule' } as const;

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
    steps: ({ page }) => relaunchWithLongNames(page, SCHEDULE.link),
  },
];
