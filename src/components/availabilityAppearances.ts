import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import X from 'lucide-react-native/icons/x';

export const KIND_APPEARANCES = {
  available: { icon: Check, tone: 'success' },
  partial: { icon: Clock, tone: 'warning' },
  unavailable: { icon: X, tone: 'danger' },
  leave: { icon: TreePalm, tone: 'violet' },
} as const;
