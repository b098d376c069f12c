import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import type { EntryFormSource } from '@/domain/hours/entryForm';
import { MAX_TEXT_LENGTH } from '@/domain/schemas/fields';
import { spacing } from '@/theme/tokens';

import { useEntryForm } from '../hooks/useEntryForm';
import { DeleteEntrySheet } from './DeleteEntrySheet';
import { EntryTimeFields } from './EntryTimeFields';
import { EntryWarnings } from './EntryWarnings';
import { ProjectField } from './ProjectField';

export function EntryEditor({ title, source }: { title: string; source: EntryFormSource }) {
  const { t } = useTranslation();
  const [isFinished, setIsFinished] = useState(false);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const form = useEntryForm(source, () => setIsFinished(true));
  const { entry } = source;

  return (
    <FormScreen
      title={title}
      submitLabel={t('common.save')}
      onSubmit={form.submitForm}
      isSubmitting={form.isSubmitting}
      isDirty={form.isDirty}
      isFinished={isFinished}
      notice={form.draft && <EntryWarnings draft={form.draft} />}
      action={
        entry && (
          <IconButton
            icon={Trash}
            label={t('common.delete')}
            tone="danger"
            onPress={() => setIsDeleteOpen(true)}
          />
        )
      }
    >
      {entry?.reviewStatus === 'flagged' && (
        <Banner
          tone="danger"
          icon={Flag}
          title={t('hours.form.flaggedTitle')}
          message={entry.reviewComment ?? t('hours.form.reviewHint')}
        />
      )}
      {entry?.running && <Banner icon={Timer} message={t('hours.form.runningHint')} />}
      <EntryTimeFields form={form} breakStartedAt={entry?.breakStartedAt ?? null} />
      <Card style={styles.card}>
        <ProjectField
          projectId={form.values.projectId}
          date={form.values.date}
          onChange={(projectId) => form.changeValues({ projectId })}
        />
        <FormTextField
          control={form.control}
          name="note"
          variant="multiline"
          label={t('hours.form.note')}
          maxLength={MAX_TEXT_LENGTH}
          error={form.getErrorText('note')}
        />
      </Card>
      {entry && (
        <DeleteEntrySheet
          entry={entry}
          isOpen={isDeleteOpen}
          onClose={() => setIsDeleteOpen(false)}
          onDeleted={() => setIsFinished(true)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
