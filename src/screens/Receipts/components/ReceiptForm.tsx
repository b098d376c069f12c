import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/FormScreen';
import { RowCard } from '@/components/RowCard';
import type { ReceiptFields, ReceiptValues } from '@/domain/receipts/receiptDraft';
import { createReceiptFormSchema } from '@/domain/receipts/receiptForm';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/tokens';

import { useShiftProjectId } from '../hooks/useShiftProjectId';
import { AmountFields } from './AmountFields';
import { DuplicateWarning } from './DuplicateWarning';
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
  const { control, formState, handleSubmit, subscribe } = useForm({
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

  const hasErrors = Object.keys(errors).length > 0;
  const inputProblem = errors.amounts?.message ?? t('receipts.form.checkFields');
  const notice = hasErrors ? inputProblem : problem;

  return (
    <FormScreen
      {...screenProps}
      onSubmit={submitForm}
      isSubmitting={isSubmitting}
      isDirty={isDirty && !isInputStored}
      notice={
        notice ? (
          <Banner tone="danger" message={notice} />
        ) : (
          <DuplicateWarning control={control} receiptId={receiptId} />
        )
      }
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
