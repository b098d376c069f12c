import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { FilterChip } from '@/components/FilterChip';
import { IconSquare } from '@/components/IconSquare';
import { PickerSheet } from '@/components/PickerSheet';
import type { ReceiptFilter } from '@/domain/receipts/receiptLists';
import type { Receipt } from '@/domain/schemas/receipt';
import { useSessionQuery } from '@/hooks/useQuery';
import { spacing } from '@/theme/tokens';

import { PAYMENT_METHOD_ICONS, PAYMENT_METHODS } from '../paymentMethods';

interface CompanyReceiptFiltersProps {
  /** Only the owners of these are offered. */
  receipts: readonly Receipt[];
  filter: ReceiptFilter;
  onChange: (filter: ReceiptFilter) => void;
}

export function CompanyReceiptFilters({ receipts, filter, onChange }: CompanyReceiptFiltersProps) {
  const { t } = useTranslation();
  const { documents: profiles } = useSessionQuery('profiles');
  const [openPicker, setOpenPicker] = useState<keyof ReceiptFilter | null>(null);

  const personOptions = useMemo(() => {
    const ownerIds = new Set([filter.userId, ...receipts.map(({ userId }) => userId)]);
    const owners = profiles
      .filter(({ id }) => ownerIds.has(id))
      .sort((first, second) => first.name.localeCompare(second.name))
      .map(({ id, name }) => ({ id, label: name, leading: <Avatar userId={id} name={name} /> }));
    return [{ id: null, label: t('receipts.company.everyone') }, ...owners];
  }, [t, profiles, receipts, filter.userId]);

  const methodOptions = [
    { id: null, label: t('receipts.company.anyMethod') },
    ...PAYMENT_METHODS.map((id) => ({
      id,
      label: t(`receipts.paidWith.${id}`),
      leading: <IconSquare {...PAYMENT_METHOD_ICONS[id]} />,
    })),
  ];

  return (
    <View style={styles.row}>
      <FilterChip
        label={
          personOptions.find(({ id }) => id === filter.userId)?.label ?? t('common.unknownPerson')
        }
        isSelected={filter.userId !== null}
        hasMenu
        onPress={() => setOpenPicker('userId')}
      />
      <FilterChip
        label={t(
          filter.paidWith ? `receipts.paidWith.${filter.paidWith}` : 'receipts.company.anyMethod',
        )}
        isSelected={filter.paidWith !== null}
        hasMenu
        onPress={() => setOpenPicker('paidWith')}
      />
      <PickerSheet
        isOpen={openPicker === 'userId'}
        onClose={() => setOpenPicker(null)}
        title={t('receipts.company.person')}
        options={personOptions}
        selectedId={filter.userId}
        onSelect={(userId) => onChange({ ...filter, userId })}
      />
      <PickerSheet
        isOpen={openPicker === 'paidWith'}
        onClose={() => setOpenPicker(null)}
        title={t('receipts.paymentMethod')}
        options={methodOptions}
        selectedId={filter.paidWith}
        onSelect={(paidWith) => onChange({ ...filter, paidWith })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });
