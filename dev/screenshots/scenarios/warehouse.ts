import { relaunchWithEmptyQuery, relaunchWithLongNames } from '../relaunch';
import type { Scenario } from '../scenario';

const link = 'showday://warehouse';

export const scenarios: Scenario[] = [
  { name: 'list', link },
  { name: 'offline', link, isOffline: true },
  { name: 'search', link, steps: ({ fill, t }) => fill(t('warehouse.search'), 'head moving') },
  { name: 'no-results', link, steps: ({ fill, t }) => fill(t('warehouse.search'), 'tuba') },
  { name: 'item', link: `${link}/lx-1001` },
  { name: 'item-unavailable', link: `${link}/lx-1030` },
  { name: 'item-not-found', link: `${link}/removed` },
  { name: 'scanner', link, steps: ({ tap, t }) => tap(t('warehouse.scanner.title')) },
  {
    name: 'scanner-unknown-code',
    link,
    async steps({ tap, t, page }) {
      await tap(t('warehouse.scanner.title'));
      await page.waitForFunction(() => window.showday.camera.emitBarcode('ZZ-0042'));
    },
  },
  {
    name: 'scanner-denied',
    link,
    configure: (fakes) => {
      fakes.camera.permission = 'denied';
    },
    steps: ({ tap, t }) => tap(t('warehouse.scanner.title')),
  },
  {
    name: 'scanner-failed',
    link,
    async steps({ tap, t, page }) {
      await tap(t('warehouse.scanner.title'));
      await page.evaluate(() => window.showday.camera.emitError(new Error('Camera busy')));
    },
  },
  { name: 'empty', link, steps: ({ page }) => relaunchWithEmptyQuery(page, link, 'items') },
  {
    name: 'item-long-names',
    link,
    steps: ({ page }) => relaunchWithLongNames(page, `${link}/lx-1001`),
  },
];
