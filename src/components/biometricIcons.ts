import type { LucideIcon } from 'lucide-react-native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type { BiometricKind } from '@/services/systemServices';

export const BIOMETRIC_ICONS: Record<BiometricKind, LucideIcon> = {
  faceId: ScanFace,
  face: ScanFace,
  touchId: Fingerprint,
  fingerprint: Fingerprint,
  passcode: LockKeyhole,
};
