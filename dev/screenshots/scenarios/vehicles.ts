import { relaunchWithEmptyQuery, relaunchWithLongNames } from '../relaunch';
import type { Scenario, ScenarioContext } from '../scenario';

const LIST_LINK = 'showday://vehicles';
const link = 'showday://vehicles/box-truck';

async function submitReading({ tap, fill, t }: ScenarioContext, km: string): Promise<void> {
  await tap(t('vehicles.reading.title'));
  await fill(t('vehicles.reading.km'), km);
  await tap(t('vehicles.reading.save'));
}

export const scenarios: Scenario[] = [
  { name: 'list', link: LIST_LINK },
  { name: 'detail', link },
  { name: 'detail-empty', user: 'noor', link: 'showday://vehicles/crew-bus' },
  { name: 'reading', link, steps: ({ tap, t }) => tap(t('vehicles.reading.title')) },
  {
    name: 'reading-lower',
    link,
    isOffline: true,
    steps: (context) => submitReading(context, '199 104'),
  },
  {
    name: 'reading-confirmation',
    link,
    isOffline: true,
    steps: (context) => submitReading(context, '1991050'),
  },
  {
    name: 'reading-pending',
    link,
    isOffline: true,
    steps: (context) => submitReading(context, '199.300'),
  },
  {
    name: 'correction',
    user: 'noor',
    link,
    steps: ({ tap, t }) => tap(t('vehicles.correction.title')),
  },
  { name: 'list-offline', link: LIST_LINK, isOffline: true },
  { name: 'list-empty', steps: ({ page }) => relaunchWithEmptyQuery(page, LIST_LINK, 'vehicles') },
  {
    name: 'no-results',
    link: LIST_LINK,
    steps: ({ fill, t }) => fill(t('vehicles.search'), 'tank'),
  },
  { name: 'detail-missing', link: `${LIST_LINK}/removed` },
  { name: 'long-names', steps: ({ page }) => relaunchWithLongNames(page, link) },
];
