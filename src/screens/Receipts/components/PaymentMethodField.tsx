import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';

import { PAYMENT_METHOD_ICONS, PAYMENT_METHODS } from '../paymentMethods';
import type { ReceiptControl } from '../receiptControl';

export function PaymentMethodField({ control }: { control: ReceiptControl }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'paidWith' });

  return (
    <SegmentedControl
      label={t('receipts.paymentMethod')}
      options={PAYMENT_METHODS.map((value) => ({
        value,
        label: t(`receipts.paidWith.${value}`),
        icon: PAYMENT_METHOD_ICONS[value].icon,
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
