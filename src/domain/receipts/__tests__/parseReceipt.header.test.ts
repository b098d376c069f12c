import { parseRows } from './receiptLines';

describe('parseReceipt date', () => {
  it.each([
    '03-02-2027',
    '3/2/27 14:05',
    '03.02.2027',
    '2027-02-03T14:05',
    'wo 3 feb. 2027',
    '3 februari 2027',
    'February 3, 2027',
    '3. Februar 2027',
    '3 février 2027',
    "3 FEB'27",
    'O3-O2-2O27',
    '03 - 02 - 2027',
    '03-02-202714:05',
  ])('reads %j', (row) => {
    expect(parseRows(row).date).toBe('2027-02-03');
  });

  it('reads month first when the second number exceeds 12', () => {
    expect(parseRows('2/23/27 9:10 AM').date).toBe('2027-02-23');
  });

  it.each([
    ['a due date', ['Vervaldatum 17-02-2027', 'Datum 03-02-2027']],
    ['an order date', ['Besteldatum: 01-02-2027  Factuurdatum: 03-02-2027']],
    ['a return deadline', ['Ruilen tot 17-02-2027', '03-02-2027']],
    ['a parking entry', ['Inrit 02-02-2027 18:00', 'Betaald 03-02-2027 01:30']],
    ['a date in another column', ['Besteldatum  Factuurdatum', '01-02-2027  03-02-2027']],
  ])('skips %s', (_, rows) => {
    expect(parseRows(...rows).date).toBe('2027-02-03');
  });

  it.each(['31-02-2027', 'Tel. 05.12.10.66.66', 'Geldig tot 17-02-2027'])(
    'returns null for %j',
    (row) => {
      expect(parseRows(row).date).toBeNull();
    },
  );
});

describe('parseReceipt supplier', () => {
  it.each([
    ['the first row', ['Kabelhuis', 'Alles voor het podium', 'Zaagweg 12']],
    ['a row after a document title', ['KASSABON', 'Kabelhuis']],
    ['a row after logo fragments', ['~ il', 'wE', 'PEN', '** Kabelhuis **']],
    ['a row that includes the address', ['Kabelhuis Zaagweg 12']],
    ['a row with separated details', ['Kabelhuis | Zaagweg 12 | 1234 AB Tiel']],
    ['a greeting', ['Welkom bij Kabelhuis!']],
    ['a closing line', ['Tape 4,50', 'Bedankt voor uw bezoek aan Kabelhuis']],
    ['the web address', ['Zaagweg 12', 'Tape 4,50', 'www.kabelhuis.nl']],
    ['an address block in the footer', ['Tape 4,50', 'Kabelhuis', 'Zaagweg 12', '1234 AB Tiel']],
    [
      'a row after the recipient',
      ['Factuuradres', 'Podium B.V.', 'Kabelhuis', 'info@kabelhuis.nl'],
    ],
    ['a row after a personal name', ['Dhr. J. Visser', 'Kabelhuis']],
  ])('reads the name from %s', (_, rows) => {
    expect(parseRows(...rows).supplier).toBe('Kabelhuis');
  });

  it('reads a legal name from the footer', () => {
    expect(parseRows('Tape 4,50', 'Kabelhuis B.V., KvK 123').supplier).toBe('Kabelhuis B.V.');
  });

  it('returns null when the header has only an address', () => {
    expect(parseRows('Zaagweg 12', '1234 AB Tiel', 'Tape 4,50').supplier).toBeNull();
  });
});
