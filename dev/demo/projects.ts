import { uniqBy } from 'es-toolkit/array';

import type { Item } from '@/domain/schemas/equipment';
import type { Project } from '@/domain/schemas/project';
import type { Shift } from '@/domain/schemas/shift';

import type { DemoCalendar } from './calendar';

interface ProjectPlan extends Pick<Project, 'name' | 'client' | 'status' | 'areas'> {
  firstDay: number;
  lastDay: number;
  venue: Pick<Shift, 'locationName' | 'address' | 'lat' | 'lng'>;
  quantityByItemCode: Record<string, number>;
}

// A project's colour derives from its id, and these ids give the current projects different ones.
const plans = {
  gala: {
    name: 'Harbour Lights Gala',
    client: 'Stichting Havenlicht',
    status: 'active',
    firstDay: -2,
    lastDay: 1,
    areas: ['Main stage', 'Dinner floor', 'Foyer', 'Loading dock'],
    venue: {
      locationName: 'Gashouder',
      address: 'Klönneplein 1, 1014 DD Amsterdam',
      lat: 52.3863,
      lng: 4.8697,
    },
    quantityByItemCode: {
      'LX-1001': 16,
      'LX-1002': 18,
      'LX-1011': 10,
      'LX-1030': 2,
      'AU-2001': 24,
      'AU-2002': 12,
      'RG-4001': 44,
      'RG-4010': 16,
    },
  },
  summit: {
    name: 'Delta Tech Summit',
    client: 'Deltaforum Congressen',
    status: 'planned',
    firstDay: 3,
    lastDay: 5,
    areas: ['Plenary hall', 'Breakout rooms', 'Expo floor'],
    venue: {
      locationName: 'Jaarbeurs, Hall 7',
      address: 'Jaarbeursplein 6, 3521 AL Utrecht',
      lat: 52.0875,
      lng: 5.1047,
    },
    quantityByItemCode: {
      'VI-3001': 144,
      'VI-3010': 3,
      'VI-3020': 1,
      'AU-2021': 12,
      'LX-1020': 12,
      'ST-5001': 24,
    },
  },
  festival: {
    name: 'Nachtlicht Festival',
    client: 'Nachtlicht Producties',
    status: 'planned',
    firstDay: 8,
    lastDay: 10,
    areas: ['Silo stage', 'Club room', 'Entrance', 'Backstage'],
    venue: {
      locationName: 'Maassilo',
      address: 'Maashaven Zuidzijde 1, 3081 AE Rotterdam',
      lat: 51.8976,
      lng: 4.4935,
    },
    quantityByItemCode: {
      'LX-1003': 16,
      'LX-1040': 20,
      'LX-1060': 3,
      'AU-2001': 16,
      'AU-2002': 12,
      'ST-5010': 40,
    },
  },
  velora: {
    name: 'Velora E-bike Launch and Dealer Conference',
    client: 'Velora Fietsen',
    status: 'planned',
    firstDay: 16,
    lastDay: 17,
    areas: ['Reveal stage', 'Test track'],
    venue: {
      locationName: 'Klokgebouw',
      address: 'Klokgebouw 50, 5617 AB Eindhoven',
      lat: null,
      lng: null,
    },
    quantityByItemCode: { 'VI-3002': 2, 'LX-1010': 36, 'ST-5020': 12 },
  },
  tour: {
    name: 'De Storm, theatre tour',
    client: 'Toneelgroep Noordkust',
    status: 'active',
    firstDay: -49,
    lastDay: 30,
    areas: ['Stage', 'Fly floor', 'Front of house'],
    venue: {
      locationName: 'Stadsschouwburg Haarlem',
      address: 'Wilsonsplein 23, 2011 VG Haarlem',
      lat: 52.3789,
      lng: 4.6277,
    },
    quantityByItemCode: { 'LX-1020': 18, 'LX-1021': 6, 'LX-1030': 2, 'LX-1050': 1, 'AU-2040': 8 },
  },
  jazz: {
    name: 'Grachten Jazz',
    client: 'Stichting Grachten Jazz',
    status: 'done',
    firstDay: -16,
    lastDay: -12,
    areas: ['Church stage', 'Square'],
    venue: {
      locationName: 'Pieterskerk',
      address: 'Kloksteeg 16, 2311 SL Leiden',
      lat: 52.1575,
      lng: 4.4878,
    },
    quantityByItemCode: { 'AU-2003': 8, 'AU-2010': 1, 'AU-2020': 10, 'LX-1010': 24 },
  },
} satisfies Record<string, ProjectPlan>;

export type DemoProjectId = keyof typeof plans;

export const PROJECT_PLANS: Record<DemoProjectId, ProjectPlan> = plans;

export function createProjects(calendar: DemoCalendar, shifts: Shift[], items: Item[]): Project[] {
  return Object.entries(PROJECT_PLANS).map(([id, plan]) => ({
    id,
    name: plan.name,
    client: plan.client,
    startDate: calendar.getDate(plan.firstDay),
    endDate: calendar.getDate(plan.lastDay),
    status: plan.status,
    areas: plan.areas,
    crew: uniqBy(
      shifts
        .filter((shift) => shift.projectId === id)
        .map(({ userId, role }) => ({ userId, role })),
      (member) => member.userId,
    ),
    equipment: items.flatMap(({ id: itemId, code, name }) => {
      const quantity = plan.quantityByItemCode[code];
      return quantity === undefined ? [] : { itemId, code, name, quantity };
    }),
  }));
}
