import { hashString } from '@/domain/hashString';

import type { ToneName } from './themes';

const ID_TONES: ToneName[] = ['primary', 'violet', 'pink', 'success', 'warning', 'teal'];

/** Returns the tone that a project or a person has on every screen and every device. */
export function getToneForId(id: string): ToneName {
  return ID_TONES[hashString(id) % ID_TONES.length] ?? 'primary';
}
