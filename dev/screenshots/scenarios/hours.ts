import { relaunchDuringFirstLoad, relaunchWithLongNames, relaunchWithoutCache } from '../relaunch';
import type { Scenario, ScenarioContext } from '../scenario';

const link = 'showday://hours';

async function openFlaggedEntry({ t, tap }: ScenarioContext): Promise<void> {
  await tap(t('hours.flagged'));
}

export const scenarios: Scenario[] = [
  { name: 'week', link },
  { name: 'week-end', link, steps: ({ scrollToEnd }) => scrollToEnd() },
  {
    name: 'flagged',
    link,
    steps: ({ page, t }) => page.getByText(t('hours.flagged')).scrollIntoViewIfNeeded(),
  },
  { name: 'freelancer', user: 'mila', link },
  { name: 'empty', user: 'yara', link },
  { name: 'running', user: 'joris', link },
  {
    name: 'break-offline',
    user: 'joris',
    link,
    isOffline: true,
    steps: ({ t, tap }) => tap(t('hours.timer.startBreak')),
  },
  {
    name: 'forgotten-timer',
    user: 'joris',
    link,
    configure: ({ clock }) => clock.advanceBy(15 * 3_600_000),
  },
  {
    name: 'running-12-hours',
    user: 'joris',
    link,
    configure: ({ clock }) => clock.advanceBy(10 * 3_600_000),
  },
  { name: 'overtime', link: 'showday://overtime' },
  { name: 'overtime-empty', user: 'yara', link: 'showday://overtime' },
  { name: 'timesheet', link, steps: ({ t, tap }) => tap(t('hours.timesheet.action')) },
  {
    name: 'form-error',
    link,
    async steps({ t, tap }) {
      await tap(t('hours.addEntry'));
      await tap(t('common.save'));
    },
  },
  {
    name: 'form-overlap',
    link,
    async steps({ t, tap, fill }) {
      await tap(t('hours.shiftsWithoutHours.add'));
      await tap(t('hours.form.start'));
      await fill('Time picker', '22:00');
      await tap(t('common.done'));
      await tap(t('hours.form.endsNextDay'));
    },
  },
  {
    name: 'form-end-before-start',
    link,
    async steps({ t, tap, fill }) {
      await tap(t('hours.shiftsWithoutHours.add'));
      await tap(t('hours.form.end'));
      await fill('Time picker', '02:00');
      await tap(t('common.done'));
      await tap(t('common.save'));
    },
  },
  { name: 'form-flagged', link, steps: openFlaggedEntry },
  {
    name: 'delete',
    link,
    async steps(context) {
      await openFlaggedEntry(context);
      await context.tap(context.t('common.delete'));
    },
  },
  { name: 'first-load', steps: ({ page }) => relaunchDuringFirstLoad(page, link) },
  { name: 'offline-without-cache', steps: ({ page }) => relaunchWithoutCache(page, link) },
  {
    name: 'long-names',
    async steps({ page, scrollToEnd }) {
      await relaunchWithLongNames(page, link);
      await scrollToEnd();
    },
  },
];
