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
