import { parseRows } from './receiptLines';

describe('parseReceipt totalCents', () => {
  it.each([
    'Te betalen € 24,50',
    'Totaal incl. 21% btw 24,50',
    'Totaalbedrag EUR 24,50',
    'Totaal (3 artikelen) 24,50',
    'Totaal prijs 24,50',
    'Factuurbedrag 24,50',
    'Te betalen na korting 24,50',
    'Netto te betalen 24,50',
    'Amount due 24.50',
    'Zu zahlen 24,50',
    'Total TTC 24,50 €',
    'Totaal ........... 24,50',
    '€ 24,50 totaal',
    'T O T A A L 24,50',
    'T0TAAL 24,5O',
    'Tofaal 24 ,50',
    'Totaal E24,50',
  ])('reads the row %j', (row) => {
    expect(parseRows('Kabel 20,00', 'Tape 4,50', row).totalCents).toBe(2450);
  });

  it.each([
    ['a thousands separator', ['Truss 34,56', 'Totaal € 1.234,56'], 123456],
    ['a dash for zero cents', ['Tape 5,00', 'Totaal € 45,-'], 4500],
    ['a label above its amount', ['Tape 5,00', 'Te betalen', '€ 45,00'], 4500],
    ['a discount between two totals', ['Totaal 50,00', 'Korting 5,00', 'Totaal 45,00'], 4500],
    ['VAT between two totals', ['Totaal 100,00', 'BTW 21% 21,00', 'Totaal 121,00'], 12100],
    ['a savings total', ['Totaal 45,00', 'Totaal korting 5,00', 'Totaal btw 3,72'], 4500],
    ['a gift card', ['Totaal 45,00', 'Cadeaukaart -20,00', 'Nog te betalen 25,00'], 4500],
    ['a split payment', ['Totaal 45,00', 'Contant 20,00', 'PIN 25,00', 'Totaal 25,00'], 4500],
    ['a prepaid invoice', ['Totaal 45,00', 'Betaald met iDEAL -45,00', 'Te betalen 0,00'], 4500],
    ['a VAT table', ['Totaal 10,90', 'BTW Netto', '9% 10,00 0,90', 'Totaal 10,00 0,90'], 1090],
    ['only cash and change', ['Tape 5,00', 'Contant 50,00', 'Terug 5,00'], 4500],
    ['only one amount', ['Parkeergarage Noord', 'Inrit 09.15 uur', '€ 7,50'], 750],
    ['a parking rate', ['Tarief 2,50 per uur', 'Betaald 7,50', 'Incl. 21% BTW 1,30'], 750],
    ['fuel volume', ['Diesel 40,12 L', 'Prijs/L 1,899', 'Totaal 40,12 L € 76,19'], 7619],
    ['section totals', ['Totaal 30,00', 'Broodje 4,00', 'Totaal 4,00', 'PIN 34,00'], 3400],
    ['a tip', ['Totaal 45,00', 'Fooi 5,00', 'Totaal incl. fooi 50,00', 'PIN 50,00'], 5000],
    ['one misread digit', ['Totaal 8,23', 'PIN 8,28', 'Merchant 1', 'Totaal 8,28 EUR'], 828],
    ['a dropped comma', ['Tape 5,00', 'Subtotaal 45,00', 'Totaal 4500'], 4500],
    ['shipping', ['Totaal artikelen 40,00', 'Verzendkosten 4,95', 'Totaal 44,95'], 4495],
    ['a label without an amount', ['Totaal 45,00', 'Uw voordeel', 'Totaal 3,20'], 4500],
  ])('handles %s', (_, rows, expectedCents) => {
    expect(parseRows(...rows).totalCents).toBe(expectedCents);
  });

  it('returns null when only item prices are legible', () => {
    expect(parseRows('Kabel 20,00', 'Tape 4,50').totalCents).toBeNull();
  });

  it('does not read a date as an amount', () => {
    expect(parseRows('Totaal 12.01.2027').totalCents).toBeNull();
  });
});
