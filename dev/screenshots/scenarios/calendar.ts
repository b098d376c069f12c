import { relaunchWithLongNames } from '../relaunch';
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
  { name: 'long-names', link, steps: ({ page }) => relaunchWithLongNames(page, link) },
];
