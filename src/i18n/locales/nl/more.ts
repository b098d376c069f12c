import type { Translation } from '../../translation';
import type { more as english } from '../en/more';

export const more: Translation<typeof english> = {
  settings: 'Instellingen',
  shiftCount_one: '{{count}} dienst deze maand',
  shiftCount_other: '{{count}} diensten deze maand',
  calendarHint: 'Je diensten per maand',
  pendingCount_one: '{{count}} open aanvraag',
  pendingCount_other: '{{count}} open aanvragen',
  availabilityHint: 'Wanneer je kunt werken',
  warehouse: 'Magazijn',
  warehouseHint: 'Voorraad en schade',
  damageCount_one: '{{count}} schademelding',
  damageCount_other: '{{count}} schademeldingen',
  vehicles: 'Voertuigen',
  vehiclesHint: 'Km-stand en defecten',
  defectCount_one: '{{count}} open defect',
  defectCount_other: '{{count}} open defecten',
  projectCount_one: '{{count}} actief',
  projectCount_other: '{{count}} actief',
  projectsHint: 'Crew, materiaal en taken',
  planner: {
    title: 'Planner',
    requests: 'Aanvragen',
    schedule: 'Bedrijfsplanning',
    hoursReview: 'Urencontrole',
    receipts: 'Bonnen',
    damageReports: 'Schademeldingen',
  },
};
