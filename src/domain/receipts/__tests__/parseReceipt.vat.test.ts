import { parseRows } from './receiptLines';

const NO_VAT = { net9Cents: null, vat9Cents: null, net21Cents: null, vat21Cents: null };

describe('parseReceipt VAT amounts', () => {
  it.each([
    ['net and VAT columns', ['BTW over EUR', '9% 20,00 1,80', '21% 50,00 10,50']],
    ['gross and VAT columns', ['BTW 9% 21,80 1,80', 'BTW 21% 60,50 10,50']],
    [
      'VAT, net and gross columns',
      ['BTW Excl Incl', 'B 9 1,80 20,00 21,80', 'A 21 10,50 50,00 60,50'],
    ],
    ['net and gross columns', ['BTW Excl Incl', '9,00% 20,00 21,80', '21,00% 50,00 60,50']],
    [
      'net and VAT on separate rows',
      ['Netto 9% 20,00', 'Netto 21% 50,00', 'BTW 9% 1,80', 'BTW 21% 10,50'],
    ],
    ['rates named laag and hoog', ['Lunch 21,80', 'Btw laag 1,80', 'Btw hoog 10,50']],
    ['both rates on one row', ['Lunch 21,80', 'BTW 9%: 1,80  BTW 21%: 10,50']],
    ['rates as columns', ['BTW  9%  21%', 'Netto 20,00 50,00', 'BTW 1,80 10,50']],
    ['a misread rate', ['BTW over EUR', '3% 20,00 1,80', '21% 50,00 10,50']],
    ['dropped commas', ['BTW over EUR', '9% 2000 1,80', '21% 50,00 1050']],
    ['an illegible VAT amount', ['BTW over EUR', '9% 20,00 ?,8', '21% 50,00 10,50']],
    [
      'an illegible rate row',
      ['BTW over EUR', '9% 2?, ?,8', '21% 50,00 10,50', 'Totaal 70,00 12,30'],
    ],
    [
      'VAT on each item',
      ['Boek 9% 10,00 0,90', 'Boek 9% 10,00 0,90', 'BTW 9% 1,80', 'BTW 21% 50,00 10,50'],
    ],
  ])('reads %s', (_, rows) => {
    expect(parseRows('Totaal 82,30', ...rows)).toMatchObject({
      net9Cents: 2000,
      vat9Cents: 180,
      net21Cents: 5000,
      vat21Cents: 1050,
    });
  });

  it.each([
    ['the rate only', ['Totaal 121,00', 'Prijzen incl. 21% btw']],
    ['the rate in the total row', ['Totaal incl. 21% btw 121,00']],
    ['the VAT amount only', ['Totaal 121,00', 'Waarvan btw 21,00']],
    ['the VAT below its label', ['Totaal 121,00', 'BTW', '€ 21,00']],
    ['an invoice summary', ['Totaal excl. btw 100,00', 'Btw 21% 21,00', 'Totaal incl. btw 121,00']],
  ])('splits 121.00 given %s', (_, rows) => {
    expect(parseRows(...rows)).toMatchObject({ ...NO_VAT, net21Cents: 10000, vat21Cents: 2100 });
  });

  it('derives net from the total instead of VAT ÷ rate', () => {
    expect(parseRows('Totaal 10,00', 'BTW 9% 0,83').net9Cents).toBe(917);
  });

  it('keeps printed VAT that was rounded for each item', () => {
    expect(parseRows('Totaal 24,21', 'BTW 21% 20,00 4,21').vat21Cents).toBe(421);
  });

  it('returns a deposit as the amount without VAT', () => {
    expect(parseRows('Statiegeld 0,15', 'Totaal 11,05', 'BTW 9% 10,00 0,90').nonVatCents).toBe(15);
  });

  it('returns a returned deposit as a negative amount without VAT', () => {
    expect(parseRows('Emballage -1,50', 'Totaal 9,40', 'BTW 9% 10,00 0,90').nonVatCents).toBe(-150);
  });

  it('returns foreign VAT with its net as the amount without VAT', () => {
    expect(parseRows('Summe 11,90', 'MwSt 19% 10,00 1,90')).toMatchObject({
      ...NO_VAT,
      nonVatCents: 1190,
    });
  });

  it('leaves an unexplained remainder empty', () => {
    expect(parseRows('Totaal 15,00', 'BTW 9% 10,00 0,90').nonVatCents).toBeNull();
  });

  it.each([
    ['no VAT is printed', ['Kabel 10,00', 'Tape 2,10', 'Totaal 12,10']],
    ['a percentage is a discount', ['Totaal 12,10', 'Morgen 21% korting']],
    ['two prices fit a rate', ['Tape 12 x 1,00 12,00', 'Totaal 12,00']],
    ['the VAT fits no rate', ['Totaal 50,00', 'BTW 3,00']],
  ])('leaves VAT empty when %s', (_, rows) => {
    expect(parseRows(...rows)).toMatchObject(NO_VAT);
  });
});
