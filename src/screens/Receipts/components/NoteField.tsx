import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/FormTextField';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { MAX_TEXT_LENGTH } from '@/domain/schemas/fields';
import { spacing } from '@/theme/tokens';

import type { ReceiptControl } from '../receiptControl';

export function NoteField({ control }: { control: ReceiptControl }) {
  const { t } = useTranslation();
  const note = useWatch({ control, name: 'note' });
  const [isOpen, setIsOpen] = useState(note !== '');

  return isOpen ? (
    <FormTextField
      control={control}
      name="note"
      label={t('receipts.fields.note')}
      variant="multiline"
      maxLength={MAX_TEXT_LENGTH}
      autoFocus={note === ''}
      style={styles.field}
    />
  ) : (
    <ListRow
      title={t('receipts.form.addNote')}
      leading={<IconSquare icon={PencilLine} tone="neutral" />}
      onPress={() => setIsOpen(true)}
    />
  );
}

const styles = StyleSheet.create({ field: { padding: spacing.md } });
