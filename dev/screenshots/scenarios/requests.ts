import type { Scenario } from '../scenario';

const REQUESTS = { user: 'noor', link: 'showday://planner/requests' } as const;

export const scenarios: Scenario[] = [
  { name: 'list', ...REQUESTS },
  {
    name: 'decline',
    ...REQUESTS,
    steps: ({ page, t }) =>
      page.getByText(t('requests.declined.action'), { exact: true }).first().click(),
  },
  { name: 'offline', ...REQUESTS, isOffline: true },
];
