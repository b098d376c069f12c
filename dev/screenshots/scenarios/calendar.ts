import { relaunchDuringFirstLoad, relaunchWithLongNames } from '../relaunch';
import type { Scenario } from '../scenario';

const link = 'showday://calendar';

export const scenarios: Scenario[] = [
  { name: 'month', link },
  { name: 'empty', user: 'yara', link },
  {
    name: 'offline',
    link,
    isOffline: true,
    async steps({ tap, t }) {
      await tap(t('calendar.previousMonth'));
      await tap(t('calendar.previousMonth'));
    },
  },
  {
    name: 'error',
    link,
    // The rules deny a query of an unknown collection.
    async steps({ page, tap, scrollToEnd, t }) {
      await page.route(/\/Listen\/channel/, (route) =>
        route.continue({ postData: route.request().postData()?.replaceAll('shifts', 'unknown') }),
      );
      await tap(t('calendar.previousMonth'));
      await tap(t('calendar.previousMonth'));
      await scrollToEnd();
    },
  },
  { name: 'first-load', steps: ({ page }) => relaunchDuringFirstLoad(page, link) },
  { name: 'long-names', link, steps: ({ page }) => relaunchWithLongNames(page, link) },
];
