import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import type { Receipt } from '@/domain/schemas/receipt';
import { usePersonName } from '@/hooks/usePersonName';
import { typography } from '@/theme/tokens';

import { PAYMENT_METHOD_ICONS } from '../paymentMethods';
import { ProjectRow } from './ProjectRow';

export function ReceiptFactsCard({ receipt, isOwn }: { receipt: Receipt; isOwn: boolean }) {
  const { t } = useTranslation();
  const { userId, paidWith, projectId, note } = receipt;
  const name = usePersonName(userId);

  return (
    <RowCard>
      {!isOwn && (
        <ListRow
          title={name}
          subtitle={t('receipts.detail.submittedBy')}
          leading={<Avatar userId={userId} name={name} />}
        />
      )}
      <ListRow
        title={t(`receipts.paidWith.${paidWith}`)}
        subtitle={t('receipts.paymentMethod')}
        leading={<IconSquare {...PAYMENT_METHOD_ICONS[paidWith]} />}
      />
      <ProjectRow projectId={projectId} />
      {note !== '' && (
        <ListRow
          title={note}
          titleStyle={styles.note}
          subtitle={t('receipts.fields.note')}
          leading={<IconSquare icon={PencilLine} tone="neutral" />}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({ note: typography.body });
