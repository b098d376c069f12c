import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/FormScreen';
import { RowCard } from '@/components/RowCard';
import type { AmountTexts } from '@/domain/receipts/amountTexts';
import type { ReceiptFields, ReceiptValues } from '@/domain/receipts/receiptDraft';
import { createReceiptFormSchema } from '@/domain/receipts/receiptForm';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/tokens';

import { useShiftProjectId } from '../hooks/useShiftProjectId';
import { AmountFields } from './AmountFields';
import { DuplicateWarning } from './DuplicateWarning';
import { MismatchNotice } from './MismatchNotice';
import { NoteField } from './NoteField';
import { PaymentMethodField } from './PaymentMethodField';
import { ProjectField } from './ProjectField';
import { SupplierDateFields } from './SupplierDateFields';

interface ReceiptFormProps {
  receiptId: string;
  initialValues: ReceiptValues;
  title: string;
  action?: ReactNode;
  pdfCard: ReactNode;
  submitLabel: string;
  /** A problem other than invalid input, shown above the submit button. */
  problem?: string;
  /** While true, leaving the screen loses nothing and needs no confirmation. */
  isInputStored?: boolean;
  isFinished: boolean;
  onChange?: (values: ReceiptValues) => void;
  onSubmit: (fields: ReceiptFields) => Promise<void>;
}

export function ReceiptForm({
  receiptId,
  initialValues,
  pdfCard,
  problem,
  isInputStored = false,
  onChange,
  onSubmit,
  ...screenProps
}: ReceiptFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { control, formState, handleSubmit, setValue, subscribe } = useForm({
    resolver: zodResolver(createReceiptFormSchema(today, (error) => t(`receipts.errors.${error}`))),
    defaultValues: initialValues,
  });
  const { errors, isDirty, isSubmitting } = formState;
  const [date, projectChoice] = useWatch({ control, name: ['date', 'projectChoice'] });
  const shiftProjectId = useShiftProjectId(date);
  const projectId = projectChoice ? projectChoice.projectId : shiftProjectId;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange?.(values) }),
    [subscribe, onChange],
  );

  function submitForm(): void {
    // The keyboard would cover the mismatch message and its correction.
    Keyboard.dismiss();
    void handleSubmit((fields) => onSubmit({ ...fields, projectId }))();
  }

  function correctAmounts(texts: AmountTexts): void {
    setValue('amounts', texts, { shouldDirty: true, shouldValidate: true });
  }

  function renderNotice(): ReactNode {
    const mismatch = errors.amounts?.message;
    if (mismatch) {
      return <MismatchNotice control={control} message={mismatch} onCorrect={correctAmounts} />;
    }
    const message = Object.keys(errors).length > 0 ? t('receipts.form.checkFields') : problem;
    if (message) return <Banner tone="danger" message={message} />;
    return <DuplicateWarning control={control} receiptId={receiptId} />;
  }

  return (
    <FormScreen
      {...screenProps}
      onSubmit={submitForm}
      isSubmitting={isSubmitting}
      isDirty={isDirty && !isInputStored}
      notice={renderNotice()}
    >
      {pdfCard}
      <Card style={styles.amounts}>
        <SupplierDateFields control={control} today={today} />
        <AmountFields control={control} />
      </Card>
      <PaymentMethodField control={control} />
      <RowCard>
        <ProjectField control={control} projectId={projectId} date={date ?? today} />
        <NoteField control={control} />
      </RowCard>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ amounts: { gap: spacing.sm, padding: spacing.md } });
