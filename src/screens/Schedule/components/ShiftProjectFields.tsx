import Folder from 'lucide-react-native/icons/folder';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { ProjectPickerSheet } from '@/components/ProjectPickerSheet';
import { SelectField } from '@/components/SelectField';
import { suggestRoles } from '@/domain/schedule/suggestions';
import { MAX_NAME_LENGTH } from '@/domain/schemas/fields';
import { useDocument } from '@/hooks/useDocument';
import { spacing } from '@/theme/tokens';

import type { ShiftForm } from '../hooks/useShiftForm';
import { fieldStyles } from './fieldStyles';

export function ShiftProjectFields({ form }: { form: ShiftForm }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { projectId, role, date } = form.values;
  const { document: project } = useDocument('projects', projectId);
  const roles = suggestRoles(project?.crew ?? [], role);

  return (
    <Card style={fieldStyles.card}>
      <SelectField
        icon={Folder}
        label={t('schedule.editor.project')}
        valueText={projectId && (project?.name ?? t('common.unknownProject'))}
        error={form.getErrorText('projectId')}
        onPress={() => setIsPickerOpen(true)}
      />
      <FormTextField
        control={form.control}
        name="role"
        icon={HardHat}
        label={t('schedule.editor.role')}
        maxLength={MAX_NAME_LENGTH}
        error={form.getErrorText('role')}
      />
      {roles.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.roles}
          contentContainerStyle={styles.rolesContent}
        >
          {roles.map((name) => (
            <Button
              key={name}
              label={name}
              variant="tinted"
              size="small"
              onPress={() => form.changeValues({ role: name })}
            />
          ))}
        </ScrollView>
      )}
      <ProjectPickerSheet
        isRequired
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        date={date}
        selectedId={projectId}
        onSelect={(id) => form.changeValues({ projectId: id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  roles: { marginHorizontal: -spacing.md },
  rolesContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
