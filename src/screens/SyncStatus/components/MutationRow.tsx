import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import type { Mutation, WritableCollection } from '@/domain/sync/mutation';

import { describeMutation, type DescriptionContext } from '../describeMutation';

const ICONS: Record<WritableCollection, LucideIcon> = {
  timeEntries: Clock,
  availability: CalendarCheck,
  leaveRequests: TreePalm,
  tasks: ListChecks,
  receipts: ReceiptText,
  damageReports: TriangleAlert,
  odometerLogs: Gauge,
  notifications: Bell,
};

export function MutationRow({
  mutation,
  context,
}: {
  mutation: Mutation;
  context: DescriptionContext;
}) {
  const { title, values } = describeMutation(mutation, context);
  const tone = mutation.state.status === 'rejected' ? 'danger' : 'warning';

  return (
    <ListRow
      accessible
      title={title}
      subtitle={values}
      leading={<IconSquare icon={ICONS[mutation.collection]} tone={tone} />}
    />
  );
}
