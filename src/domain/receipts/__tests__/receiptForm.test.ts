import { createEmptyValues, type ReceiptValues } from '../receiptDraft';
import { createReceiptFormSchema, isImplausiblyOld } from '../receiptForm';

const TODAY = '2027-01-12';

function parseValues(overrides: Partial<ReceiptValues>, amounts = {}) {
  const emptyValues = createEmptyValues('own_money');
  return createReceiptFormSchema(TODAY, (error) => error).safeParse({
    ...emptyValues,
    supplier: ' Praxis ',
    date: TODAY,
    amounts: { ...emptyValues.amounts, total: '121', net21: '100', vat21: '21', ...amounts },
    ...overrides,
  });
}

describe('createReceiptFormSchema', () => {
  it('returns trimmed text and euros, with 0 for an empty amount', () => {
    expect(parseValues({}).data).toMatchObject({ supplier: 'Praxis', total: 121, net9: 0 });
  });

  it('accepts a returned deposit', () => {
    const { data } = parseValues({}, { total: '120,25', nonVatAmount: '-0,75' });
    expect(data).toMatchObject({ nonVatAmount: -0.75 });
  });

  it.each([
    ['supplierRequired', 'supplier', { supplier: ' ' }, {}],
    ['textTooLong', 'supplier', { supplier: 'a'.repeat(201) }, {}],
    ['dateRequired', 'date', { date: null }, {}],
    ['dateInFuture', 'date', { date: '2027-01-13' }, {}],
    ['totalRequired', 'amounts.total', {}, { total: '' }],
    ['amountInvalid', 'amounts.vat9', {}, { vat9: '1.234' }],
    ['amountTooLarge', 'amounts.total', {}, { total: '-1000000,01' }],
    ['mismatch', 'amounts', {}, { total: '121,03' }],
  ])('reports only %s at %s', (message, path, overrides, amounts) => {
    const issues = parseValues(overrides, amounts).error?.issues;
    expect(issues).toMatchObject([{ message, path: path.split('.') }]);
  });
});

describe('isImplausiblyOld', () => {
  it.each([
    ['2026-01-12', false],
    ['2026-01-11', true],
  ])('for %s is %s', (date, expected) => {
    expect(isImplausiblyOld(date, TODAY)).toBe(expected);
  });
});
