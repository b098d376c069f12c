import { relaunchWithLongNames } from '../relaunch';
import type { Scenario } from '../scenario';

const link = 'showday://tasks';

export const scenarios: Scenario[] = [
  { name: 'open', link },
  { name: 'done', link, steps: ({ page }) => page.getByRole('radio').last().click() },
  {
    name: 'pending',
    link,
    isOffline: true,
    steps: ({ page }) => page.getByRole('checkbox').first().click(),
  },
  { name: 'empty', user: 'yara', link },
  { name: 'long-names', steps: ({ page }) => relaunchWithLongNames(page, link) },
];
