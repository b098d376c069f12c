import { openLinkOnPage } from '../previewPage';
import { relaunchWithEmptyQuery, relaunchWithLongNames } from '../relaunch';
import type { Scenario, ScenarioContext } from '../scenario';

const ITEM_LINK = 'showday://warehouse/lx-1002';
const LIST_LINK = 'showday://planner/damage-reports';
const REPORT_LINK = 'showday://damage-reports/cracked-lens';

async function openCamera({ tap, t }: ScenarioContext): Promise<void> {
  await tap(t('damage.reportDamage'));
  await tap(t('damage.photo.add'));
}

async function fillForm(context: ScenarioContext): Promise<void> {
  const { tap, fill, t, page } = context;
  await openCamera(context);
  await tap(t('damage.photo.take'));
  await page.getByText(t('damage.photo.retake')).waitFor();
  await fill(t('damage.form.description'), 'The yoke is bent and the head no longer tilts.');
}

export const scenarios: Scenario[] = [
  { name: 'form', link: ITEM_LINK, steps: ({ tap, t }) => tap(t('damage.reportDamage')) },
  { name: 'form-filled', link: ITEM_LINK, steps: fillForm },
  {
    name: 'defect-form-error',
    link: 'showday://vehicles/van-1',
    async steps({ tap, t }) {
      await tap(t('damage.reportDefect'));
      await tap(t('damage.form.submit'));
    },
  },
  { name: 'camera', link: ITEM_LINK, steps: openCamera },
  {
    name: 'camera-denied',
    link: ITEM_LINK,
    configure: (fakes) => {
      fakes.camera.permission = 'denied';
    },
    steps: openCamera,
  },
  {
    name: 'pending',
    link: ITEM_LINK,
    isOffline: true,
    async steps(context) {
      await fillForm(context);
      await context.tap(context.t('damage.form.submit'));
    },
  },
  { name: 'list-open', user: 'noor', link: LIST_LINK },
  {
    name: 'list-resolved',
    user: 'noor',
    link: LIST_LINK,
    steps: ({ tap, t }) => tap(t('damage.resolved')),
  },
  { name: 'detail', user: 'noor', link: REPORT_LINK },
  {
    name: 'detail-photo',
    link: REPORT_LINK,
    steps: ({ tap, t }) => tap(t('damage.photo.enlarge')),
  },
  { name: 'detail-resolved', link: 'showday://damage-reports/flat-tyre' },
  {
    name: 'resolve',
    user: 'noor',
    link: REPORT_LINK,
    steps: ({ tap, t }) => tap(t('damage.detail.resolve')),
  },
  {
    name: 'camera-failed',
    link: ITEM_LINK,
    async steps(context) {
      await openCamera(context);
      await context.page.evaluate(() => window.showday.camera.emitError(new Error('Camera busy')));
    },
  },
  {
    name: 'detail-photo-offline',
    link: ITEM_LINK,
    isOffline: true,
    steps: ({ page }) => openLinkOnPage(page, REPORT_LINK),
  },
  {
    name: 'detail-photo-error',
    async steps({ page }) {
      await page.route(/downloadMedia/, (route) =>
        route.fulfill({ status: 404, json: { error: { status: 'NOT_FOUND' } } }),
      );
      await openLinkOnPage(page, REPORT_LINK);
    },
  },
  { name: 'detail-missing', link: 'showday://damage-reports/removed' },
  {
    name: 'list-empty',
    user: 'noor',
    steps: ({ page }) => relaunchWithEmptyQuery(page, LIST_LINK, 'damageReports'),
  },
  {
    name: 'list-long-names',
    user: 'noor',
    steps: ({ page }) => relaunchWithLongNames(page, LIST_LINK),
  },
];
