import { relaunchDuringFirstLoad, relaunchWithLongNames, relaunchWithoutCache } from '../relaunch';
import type { Scenario } from '../scenario';

const link = 'showday://projects';
const TABS = ['crew', 'equipment', 'areas', 'tasks', 'callsheets'] as const;

export const scenarios: Scenario[] = [
  { name: 'list', link },
  { name: 'empty', user: 'yara', link, steps: ({ tap, t }) => tap(t('projects.mine')) },
  { name: 'no-results', link, steps: ({ fill, t }) => fill(t('projects.search'), 'opera') },
  { name: 'not-found', link: `${link}/unknown` },
  {
    name: 'long-name',
    link,
    async steps({ tap, t }) {
      await tap(/^Velora E-bike/);
      await tap(t('projects.tabs.callsheets'));
    },
  },
  { name: 'first-load', steps: ({ page }) => relaunchDuringFirstLoad(page, link) },
  { name: 'offline-without-cache', steps: ({ page }) => relaunchWithoutCache(page, link) },
  { name: 'crew-long-names', steps: ({ page }) => relaunchWithLongNames(page, `${link}/gala`) },
  ...TABS.map((tab): Scenario => ({
    name: tab,
    link,
    async steps({ tap, t, page }) {
      await tap('Harbour Lights Gala');
      await page
        .getByRole('tab', { name: t(`projects.tabs.${tab}`) })
        .first()
        .click();
    },
  })),
];
