import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/FilterChip';
import { IconSquare } from '@/components/IconSquare';
import { PersonFilter } from '@/components/PersonFilter';
import { PickerSheet } from '@/components/PickerSheet';
import type { ReceiptFilter } from '@/domain/receipts/receiptLists';
import { spacing } from '@/theme/tokens';

import { PAYMENT_METHOD_ICONS, PAYMENT_METHODS } from '../paymentMethods';

interface CompanyReceiptFiltersProps {
  filter: ReceiptFilter;
  onChange: (filter: ReceiptFilter) => void;
}

export function CompanyReceiptFilters({ filter, onChange }: CompanyReceiptFiltersProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const anyMethodLabel = t('receipts.company.anyMethod');
  const methodOptions = PAYMENT_METHODS.map((id) => ({
    id,
    label: t(`receipts.paidWith.${id}`),
    leading: <IconSquare {...PAYMENT_METHOD_ICONS[id]} />,
  }));

  return (
    <View style={styles.row}>
      <PersonFilter userId={filter.userId} onChange={(userId) => onChange({ ...filter, userId })} />
      <FilterChip
        label={filter.paidWith ? t(`receipts.paidWith.${filter.paidWith}`) : anyMethodLabel}
        isSelected={filter.paidWith !== null}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('receipts.paymentMethod')}
        options={[{ id: null, label: anyMethodLabel }, ...methodOptions]}
        selectedId={filter.paidWith}
        onSelect={(paidWith) => onChange({ ...filter, paidWith })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });
