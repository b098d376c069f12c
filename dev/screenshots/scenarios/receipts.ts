import type { Scenario, ScenarioContext } from '../scenario';

const LIST = { link: 'showday://receipts' };
const OFFLINE_LIST = { ...LIST, isOffline: true };
const COMPANY = { user: 'noor', link: 'showday://planner/receipts' } as const;

async function scanReceipt({ tap, t }: ScenarioContext): Promise<void> {
  await tap(t('receipts.add'));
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
    link: 'showday://receipts/sam-lunch',
    async steps({ tap, scrollToEnd, t }) {
      await tap(t('receipts.detail.edit'));
      await scrollToEnd();
    },
  },
  { name: 'detail', link: 'showday://receipts/sam-lunch' },
  { name: 'detail-processed', link: 'showday://receipts/sam-lamps' },
  { name: 'detail-missing', link: 'showday://receipts/unknown' },
  {
    name: 'pdf',
    link: 'showday://receipts/sam-lunch',
    steps: ({ tap, t }) => tap(t('receipts.pdf.view')),
  },
  { name: 'company', ...COMPANY },
  { name: 'company-offline', ...COMPANY, isOffline: true },
  {
    name: 'company-person',
    ...COMPANY,
    steps: ({ tap, t }) => tap(t('receipts.company.everyone')),
  },
  {
    name: 'company-processed',
    ...COMPANY,
    steps: ({ tap, t }) => tap(t('receipts.status.processed')),
  },
  { name: 'company-detail', ...COMPANY, steps: ({ tap }) => tap('Elektro Centrum') },
];
