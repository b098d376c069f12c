import { relaunchWithLongNames } from '../relaunch';
import type { Scenario } from '../scenario';

const REQUESTS = { user: 'noor', link: 'showday://planner/requests' } as const;

export const scenarios: Scenario[] = [
  { name: 'list', ...REQUESTS },
  { name: 'list-end', ...REQUESTS, steps: ({ scrollToEnd }) => scrollToEnd() },
  {
    name: 'decline',
    ...REQUESTS,
    steps: ({ page, t }) =>
      page.getByText(t('requests.declined.action'), { exact: true }).first().click(),
  },
  { name: 'offline', ...REQUESTS, isOffline: true },
  {
    name: 'long-names',
    ...REQUESTS,
    steps: ({ page }) => relaunchWithLongNames(page, REQUESTS.link),
  },
];
