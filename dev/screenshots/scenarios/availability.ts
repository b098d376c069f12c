import { addDays, toLocalDate } from '@/domain/dates';

import { relaunchDuringFirstLoad, relaunchWithoutCache } from '../relaunch';
import type { Scenario } from '../scenario';

const link = 'showday://availability';

function getDayLink(dayOffset: number): string {
  return `${link}?date=${addDays(toLocalDate(Date.now()), dayOffset)}`;
}

export const scenarios: Scenario[] = [
  { name: 'month', link },
  { name: 'month-end', link, steps: ({ scrollToEnd }) => scrollToEnd() },
  { name: 'empty', user: 'yara', link },
  {
    name: 'range',
    link,
    async steps({ tap, t }) {
      await tap(t('calendar.nextMonth'));
      await tap('22');
      await tap('26');
      await tap(t('availability.kinds.unavailable'));
    },
  },
  { name: 'partial', link: getDayLink(7) },
  { name: 'declined', link: getDayLink(13) },
  { name: 'past', link: getDayLink(-1) },
  { name: 'error', link: getDayLink(20), steps: ({ tap, t }) => tap(t('availability.submit')) },
  {
    name: 'queued',
    user: 'yara',
    link: getDayLink(1),
    isOffline: true,
    async steps({ tap, t }) {
      await tap(t('availability.kinds.available'));
      await tap(t('availability.submit'));
    },
  },
  { name: 'shift-conflict', link: getDayLink(0) },
  { name: 'loading', steps: ({ page }) => relaunchDuringFirstLoad(page, link) },
  {
    name: 'offline-without-cache',
    async steps({ page, scrollToEnd, t }) {
      await relaunchWithoutCache(page, link);
      await page.getByText(t('common.offline.title')).last().waitFor();
      await scrollToEnd();
    },
  },
];
