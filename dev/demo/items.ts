import type { Item } from '@/domain/schemas/equipment';

import type { DemoCalendar } from './calendar';

/** The barcode that the browser preview's camera scans. */
export const SAMPLE_ITEM_CODE = 'LX-1001';

type ItemRow = [code: string, name: string, total: number, available: number, location: string];

const ITEM_ROWS: ItemRow[] = [
  ['LX-1001', 'Moving head spot 700 W', 24, 8, 'Hall A, rack 1'],
  ['LX-1002', 'Moving head wash LED', 32, 14, 'Hall A, rack 1'],
  ['LX-1003', 'Moving head beam', 16, 16, 'Hall A, rack 2'],
  ['LX-1010', 'LED par RGBW', 96, 48, 'Hall A, rack 2'],
  ['LX-1011', 'Battery uplighter, case of 6', 12, 2, 'Hall A, charging bay'],
  ['LX-1020', 'Profile spot 750 W', 40, 22, 'Hall A, rack 3'],
  ['LX-1021', 'Fresnel 2 kW', 18, 12, 'Hall A, rack 3'],
  ['LX-1030', 'Followspot 1200 W', 4, 0, 'Hall A, floor'],
  ['LX-1040', 'LED strobe', 20, 20, 'Hall A, rack 4'],
  ['LX-1050', 'Lighting console', 3, 1, 'Control room'],
  ['LX-1060', 'Hazer', 6, 3, 'Hall A, rack 4'],
  ['AU-2001', 'Line array cabinet', 48, 24, 'Hall B, floor'],
  ['AU-2002', 'Subwoofer 2 × 18 inch', 24, 12, 'Hall B, floor'],
  ['AU-2003', 'Stage monitor 15 inch', 20, 10, 'Hall B, rack 1'],
  ['AU-2010', 'Digital mixing console, 64 channels', 4, 2, 'Control room'],
  ['AU-2011', 'Stage box 32/16', 8, 5, 'Hall B, rack 2'],
  ['AU-2020', 'Wireless handheld microphone', 32, 18, 'Hall B, locker 1'],
  ['AU-2021', 'Wireless headset microphone', 16, 4, 'Hall B, locker 1'],
  ['AU-2030', 'In-ear monitor set', 12, 12, 'Hall B, locker 2'],
  ['AU-2040', 'Intercom beltpack', 24, 9, 'Hall B, locker 2'],
  ['VI-3001', 'LED wall panel 2.6 mm', 240, 96, 'Hall C, floor'],
  ['VI-3002', 'Laser projector 20,000 lumen', 4, 3, 'Hall C, rack 1'],
  ['VI-3003', 'Projection screen 6 × 3.4 m', 5, 4, 'Hall C, rack 1'],
  ['VI-3010', 'PTZ camera 4K', 8, 5, 'Hall C, locker 1'],
  ['VI-3020', 'Video switcher', 3, 2, 'Control room'],
  ['VI-3030', 'Comfort monitor 55 inch', 10, 7, 'Hall C, rack 2'],
  ['RG-4001', 'Box truss 3 m', 80, 36, 'Yard, rack 1'],
  ['RG-4002', 'Box truss corner', 24, 16, 'Yard, rack 1'],
  ['RG-4010', 'Chain hoist 1 t', 28, 12, 'Hall D, rack 1'],
  ['RG-4011', 'Hoist controller, 8 channels', 5, 3, 'Hall D, rack 1'],
  ['RG-4020', 'Round sling 2 t', 120, 70, 'Hall D, bin 4'],
  ['RG-4030', 'Safety harness', 14, 8, 'Hall D, locker 1'],
  ['ST-5001', 'Stage deck 2 × 1 m', 90, 42, 'Yard, rack 2'],
  ['ST-5002', 'Stage stairs', 8, 5, 'Yard, rack 2'],
  ['ST-5010', 'Crowd barrier', 60, 60, 'Yard, floor'],
  ['ST-5020', 'Black molton drape 6 × 3 m', 36, 15, 'Hall D, rack 3'],
  ['PW-6001', 'Power distributor 63 A', 10, 4, 'Hall D, rack 2'],
  ['PW-6010', 'Power cable 32 A, 25 m', 60, 31, 'Hall D, bin 1'],
  ['PW-6020', 'DMX cable 10 m', 200, 112, 'Hall D, bin 2'],
  ['PW-6030', 'Cable ramp, 5 channels', 50, 0, 'Yard, floor'],
];

export function getItemId(code: string): string {
  return code.toLowerCase();
}

export function createItems({ version }: DemoCalendar): Item[] {
  return ITEM_ROWS.map(([code, name, stockTotal, stockAvailable, location]) => ({
    id: getItemId(code),
    code,
    name,
    stockTotal,
    stockAvailable,
    location,
    updatedAt: version.updatedAt,
  }));
}
