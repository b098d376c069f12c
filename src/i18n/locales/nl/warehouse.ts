import type { Translation } from '../../translation';
import type { warehouse as english } from '../en/warehouse';

export const warehouse: Translation<typeof english> = {
  title: 'Magazijn',
  search: 'Zoek op naam of code',
  allItems: 'Al het materiaal',
  results: 'Resultaten',
  itemCount_one: '{{total}} artikel',
  itemCount_other: '{{total}} artikelen',
  ofTotal: 'van {{total}}',
  ofTotalAvailable: 'van {{total}} beschikbaar',
  stockSummary: '{{available}} van {{total}} beschikbaar',
  stockLevels: { available: 'Op voorraad', low: 'Bijna op', none: 'Niet beschikbaar' },
  empty: {
    title: 'Nog geen materiaal',
    message: 'Materiaal staat hier zodra je bedrijf het toevoegt.',
  },
  item: {
    title: 'Artikel',
    stock: 'Voorraad',
    location: 'Locatie',
    noLocation: 'Geen locatie ingesteld',
    openDamage: 'Open schademeldingen',
    noDamage: 'Geen open schademeldingen',
  },
  scanner: {
    title: 'Barcode scannen',
    hint: 'Richt de camera op de barcode of QR-code.',
    denied:
      'Showday heeft de camera nodig om barcodes te lezen. Sta dit toe in de instellingen van je telefoon.',
    unknownCode: 'Geen artikel gevonden met code {{code}}.',
    ambiguousCode: 'Meerdere artikelen hebben de code {{code}}. Zoek om het juiste te kiezen.',
    searchInstead: 'Zelf zoeken',
  },
};
