import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Severity } from '@/domain/damage/damageReports';
import type { ToneName } from '@/theme/themes';

export const SEVERITY_STYLES: Record<Severity, { icon: LucideIcon; tone: ToneName }> = {
  low: { icon: Info, tone: 'primary' },
  medium: { icon: TriangleAlert, tone: 'warning' },
  high: { icon: OctagonAlert, tone: 'danger' },
};
