import { plannerQueries } from '@/sync/queries';

import { relaunchWithEmptyQuery, relaunchWithLongNames } from '../relaunch';
import type { Scenario, ScenarioContext } from '../scenario';

const LIST = { link: 'showday://receipts' };
const OFFLINE_LIST = { ...LIST, isOffline: true };
const DETAIL = { link: 'showday://receipts/sam-lunch' };
const COMPANY = { user: 'noor', link: 'showday://planner/receipts' } as const;

async function scanReceipt({ tap, t }: ScenarioContext): Promise<void> {
  await tap(t('receipts.add'));
}

async function openPdf({ tap, t }: ScenarioContext): Promise<void> {
  await tap(t('receipts.pdf.view'));
}

export const scenarios: Scenario[] = [
  { name: 'list', ...LIST },
  { name: 'list-empty', ...LIST, user: 'yara' },
  {
    name: 'list-draft-pending',
    ...OFFLINE_LIST,
    async steps(context) {
      await scanReceipt(context);
      await context.tap(context.t('receipts.form.submit'));
      await scanReceipt(context);
      await context.tap(context.t('common.back'));
    },
  },
  { name: 'import', ...LIST, steps: ({ tap, t }) => tap(t('receipts.capture.import')) },
  {
    name: 'camera-denied',
    ...LIST,
    configure: (fakes) => void (fakes.camera.permission = 'denied'),
    steps: scanReceipt,
  },
  {
    name: 'reading',
    ...LIST,
    configure: (fakes) => void (fakes.documents.recognizeText = () => new Promise(() => undefined)),
    steps: scanReceipt,
  },
  { name: 'form', ...LIST, steps: scanReceipt },
  {
    name: 'form-mismatch',
    ...OFFLINE_LIST,
    async steps(context) {
      const { tap, fill, t } = context;
      await scanReceipt(context);
      await fill(t('receipts.fields.total'), '10,00');
      await fill(t('receipts.fields.vatAtRate', { rate: 21 }), '');
      await fill(t('receipts.fields.vatAtRate', { rate: 9 }), '0,83');
      await tap(t('receipts.form.submit'));
    },
  },
  {
    name: 'form-unrecognized',
    ...OFFLINE_LIST,
    configure: (fakes) => void fakes.documents.nextScans.push([[], []]),
    async steps(context) {
      await scanReceipt(context);
      await context.tap(context.t('receipts.form.submit'));
    },
  },
  {
    name: 'form-duplicate',
    ...OFFLINE_LIST,
    async steps(context) {
      const { tap, fill, t } = context;
      await scanReceipt(context);
      await tap(t('receipts.form.submit'));
      await scanReceipt(context);
      await fill(t('receipts.fields.total'), '121');
      await tap(t('receipts.form.allAtRate', { rate: 9 }));
    },
  },
  {
    name: 'form-project',
    ...LIST,
    async steps(context) {
      await scanReceipt(context);
      await context.tap(context.t('receipts.form.projectFromShift'));
    },
  },
  {
    name: 'form-discard',
    ...LIST,
    async steps(context) {
      await scanReceipt(context);
      await context.tap(context.t('receipts.draft.discardLabel'));
    },
  },
  {
    name: 'form-edit',
    ...DETAIL,
    async steps({ tap, scrollToEnd, t }) {
      await tap(t('receipts.detail.edit'));
      await scrollToEnd();
    },
  },
  { name: 'detail', ...DETAIL },
  { name: 'detail-offline', ...DETAIL, isOffline: true },
  { name: 'detail-processed', link: 'showday://receipts/sam-lamps' },
  { name: 'detail-missing', link: 'showday://receipts/unknown' },
  { name: 'pdf', ...DETAIL, steps: openPdf },
  { name: 'pdf-offline', ...DETAIL, isOffline: true, steps: openPdf },
  {
    name: 'pdf-load-error',
    ...DETAIL,
    async steps(context) {
      await context.page.route(/downloadMedia/, (route) =>
        route.fulfill({ status: 404, json: { error: { status: 'NOT_FOUND' } } }),
      );
      await openPdf(context);
    },
  },
  {
    name: 'pdf-unreadable',
    ...DETAIL,
    async steps(context) {
      await openPdf(context);
      await context.page.getByTitle('PDF', { exact: true }).waitFor();
      await context.page.evaluate(() => window.showday.documents.openViewer?.onError());
    },
  },
  { name: 'company', ...COMPANY },
  { name: 'company-offline', ...COMPANY, isOffline: true },
  {
    name: 'company-person',
    ...COMPANY,
    steps: ({ tap, t }) => tap(t('review.everyone')),
  },
  {
    name: 'company-processed',
    ...COMPANY,
    steps: ({ tap, t }) => tap(t('receipts.status.processed')),
  },
  { name: 'company-detail', ...COMPANY, steps: ({ tap }) => tap('Elektro Centrum') },
  {
    name: 'company-detail-offline',
    ...COMPANY,
    isOffline: true,
    steps: ({ tap }) => tap('Elektro Centrum'),
  },
  {
    name: 'company-empty',
    ...COMPANY,
    steps: ({ page }) =>
      relaunchWithEmptyQuery(page, COMPANY.link, plannerQueries.submittedReceipts().key),
  },
  {
    name: 'company-long-names',
    ...COMPANY,
    steps: ({ page }) => relaunchWithLongNames(page, COMPANY.link),
  },
  { name: 'list-long-names', steps: ({ page }) => relaunchWithLongNames(page, LIST.link) },
  {
    name: 'list-rejected',
    ...LIST,
    async steps(context) {
      // The receipt is written only after its upload, so the demo data does not change.
      await context.page.route(/uploadMedia/, (route) =>
        route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED' } } }),
      );
      await scanReceipt(context);
      await context.tap(context.t('receipts.form.submit'));
      await context.page.getByText(context.t('sync.rejectedToast')).waitFor();
    },
  },
];
