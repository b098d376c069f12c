import {
  relaunchDuringFirstLoad,
  relaunchWithEmptyQuery,
  relaunchWithLongNames,
  relaunchWithoutCache,
} from '../relaunch';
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
  {
    name: 'shift-conflict',
    ...REQUESTS,
    steps: ({ page, t }) =>
      page
        .getByText(t('requests.collisions', { count: 1 }))
        .first()
        .evaluate((banner) => banner.scrollIntoView({ block: 'center' })),
  },
  {
    name: 'empty',
    ...REQUESTS,
    steps: ({ page }) => relaunchWithEmptyQuery(page, REQUESTS.link, 'pending'),
  },
  {
    name: 'loading',
    ...REQUESTS,
    steps: ({ page }) => relaunchDuringFirstLoad(page, REQUESTS.link),
  },
  {
    name: 'offline-without-cache',
    ...REQUESTS,
    steps: ({ page }) => relaunchWithoutCache(page, REQUESTS.link),
  },
];
