import { getShiftLink, PLANNING_LINK } from '@/domain/links';

import { relaunchDuringFirstLoad, relaunchWithLongNames, relaunchWithoutCache } from '../relaunch';
import type { Scenario } from '../scenario';

const TODAY_SHIFT_LINK = getShiftLink('gala-sam-today');
const NOTIFICATIONS_LINK = 'showday://notifications';

export const scenarios: Scenario[] = [
  { name: 'shifts' },
  { name: 'shifts-end', steps: ({ scrollToEnd }) => scrollToEnd() },
  { name: 'offline', isOffline: true },
  { name: 'empty', user: 'yara' },
  { name: 'running-timer', user: 'joris' },
  {
    name: 'forgotten-timer',
    user: 'joris',
    configure: ({ clock }) => clock.advanceBy(15 * 3_600_000),
  },
  { name: 'shift', link: TODAY_SHIFT_LINK },
  { name: 'shift-past', link: getShiftLink('gala-sam-ago2') },
  { name: 'shift-of-colleague', user: 'noor', link: TODAY_SHIFT_LINK },
  { name: 'shift-not-found', link: getShiftLink('cancelled') },
  {
    name: 'shift-not-cached',
    isOffline: true,
    steps: ({ page }) =>
      page.evaluate((url) => void window.showday.links.emitUrl(url), getShiftLink('uncached')),
  },
  {
    name: 'callsheet',
    link: TODAY_SHIFT_LINK,
    steps: ({ tap, t }) => tap(t('planning.callsheet.title')),
  },
  {
    name: 'callsheet-contacts',
    link: TODAY_SHIFT_LINK,
    async steps({ tap, scrollToEnd, t }) {
      await tap(t('planning.callsheet.title'));
      await scrollToEnd();
    },
  },
  { name: 'callsheet-not-found', link: 'showday://callsheets/deleted' },
  { name: 'first-load', steps: ({ page }) => relaunchDuringFirstLoad(page, PLANNING_LINK) },
  { name: 'offline-without-cache', steps: ({ page }) => relaunchWithoutCache(page, PLANNING_LINK) },
  { name: 'long-names', steps: ({ page }) => relaunchWithLongNames(page, PLANNING_LINK) },
  { name: 'shift-long-names', steps: ({ page }) => relaunchWithLongNames(page, TODAY_SHIFT_LINK) },
  {
    name: 'notifications-without-cache',
    steps: ({ page }) => relaunchWithoutCache(page, NOTIFICATIONS_LINK),
  },
  {
    name: 'callsheet-long-names',
    steps: ({ page }) => relaunchWithLongNames(page, 'showday://callsheets/gala-show'),
  },
  {
    name: 'crash',
    isOffline: true,
    // The next screen reads the clock in its first render.
    async steps({ page, tap, t }) {
      await page.evaluate(() => {
        window.showday.clock.now = () => {
          throw new Error('The clock cannot be read');
        };
      });
      await tap(t('common.tabs.hours'));
    },
  },
];
