import { expectAllowed, expectDenied, setUpRulesTest } from './rulesClient';

const { seedDocument, getClient } = setUpRulesTest('receipts');

const PATH = 'receipts/receipt';

it.each([
  ['a total 2 cents above the sum', { total: 60.52 }],
  ['a total 2 cents below the sum', { total: 60.48 }],
  ['whole amounts', { total: 121, net21: 100, vat21: 21 }],
  ['a deposit', { total: 11.05, net9: 10, vat9: 0.9, net21: 0, vat21: 0, nonVatAmount: 0.15 }],
  ['a project', { projectId: 'gala' }],
  ['a refund', { total: -60.5, net21: -50, vat21: -10.5 }],
])('allows a receipt with %s', async (_description, fields) => {
  await expectAllowed(getClient('crew').createDocument(PATH, fields));
});

it.each([
  ['a total 3 cents above the sum', { total: 60.53 }],
  ['a total 3 cents below the sum', { total: 60.47 }],
  ['a total that is a string', { total: '60.50' }],
  ['a total that is NaN', { total: NaN }],
  ['a total of 1000000000', { total: 1e9, net21: 1e9 - 1, vat21: 1 }],
  ['a projectId that is a path', { projectId: 'projects/gala' }],
  ['a day-first date', { date: '15-01-2027' }],
  ['a note of 2001 characters', { note: 'a'.repeat(2001) }],
  ['a createdAt that is a number', { createdAt: 0 }],
  ['status draft', { status: 'draft' }],
  ['status processed', { status: 'processed' }],
  ['an unknown payment method', { paidWith: 'cash' }],
  ['a supplier of 201 characters', { supplier: 'a'.repeat(201) }],
  ["a colleague's media key", { pdfPath: 'receipts/colleague/file-1.pdf' }],
  ['a media key of another collection', { pdfPath: 'damageReports/crew/file-1.pdf' }],
  ['a media key with an extra segment', { pdfPath: 'receipts/crew/../colleague/file-1.pdf' }],
  ['a local path as pdfPath', { pdfPath: 'file:///scan.pdf' }],
])('denies a receipt with %s', async (_description, fields) => {
  await expectDenied(getClient('crew').createDocument(PATH, fields));
});

it.each(['net9', 'vat9', 'net21', 'vat21', 'nonVatAmount'])(
  'denies a receipt whose %s is null',
  async (field) => {
    await expectDenied(getClient('crew').createDocument(PATH, { [field]: null }));
  },
);

it('allows editing a receipt whose pdfPath the platform stored', async () => {
  await seedDocument(PATH, { pdfPath: 'archive/2026/17.pdf' });
  await expectAllowed(getClient('crew').updateDocument(PATH, { paidWith: 'company_card' }));
});

it("denies changing pdfPath to a colleague's media key", async () => {
  await seedDocument(PATH);
  await expectDenied(
    getClient('crew').updateDocument(PATH, { pdfPath: 'receipts/colleague/file-1.pdf' }),
  );
});

it('denies the owner marking a receipt processed', async () => {
  await seedDocument(PATH);
  await expectDenied(getClient('crew').updateDocument(PATH, { status: 'processed' }));
});

it('denies editing a processed receipt', async () => {
  await seedDocument(PATH, { status: 'processed' });
  await expectDenied(getClient('crew').updateDocument(PATH, { status: 'submitted', note: 'Edit' }));
});
