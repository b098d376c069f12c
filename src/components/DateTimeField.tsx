import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useFormatters } from '@/i18n/useFormatters';
import type { DateTimePickerProps } from '@/services/systemServices';

import { Button } from './Button';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

interface DateTimeFieldProps extends FieldProps {
  valueText: string | null;
  pickerProps: Omit<DateTimePickerProps, 'locale'>;
}

/** Opens the platform's picker for DateField and TimeField. */
export function DateTimeField({ pickerProps, ...fieldProps }: DateTimeFieldProps) {
  const { dateTimePicker } = useServices();
  const { languageTag } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    if (dateTimePicker.presentation === 'inline') setIsOpen(true);
    else dateTimePicker.open({ ...pickerProps, locale: languageTag });
  }

  return (
    <>
      <SelectField {...fieldProps} hasChevron={false} onPress={openPicker} />
      {dateTimePicker.presentation === 'inline' && (
        // The sheet's pan gesture would take vertical drags from the picker's wheels.
        <Sheet
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          title={fieldProps.label}
          canSwipeDown={false}
        >
          <InlinePicker
            {...pickerProps}
            Picker={dateTimePicker.Picker}
            locale={languageTag}
            onChange={(value) => {
              setIsOpen(false);
              pickerProps.onChange(value);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function InlinePicker({
  Picker,
  value,
  onChange,
  ...pickerProps
}: DateTimePickerProps & { Picker: ComponentType<DateTimePickerProps> }) {
  const { t } = useTranslation();
  const [draftValue, setDraftValue] = useState(value);

  return (
    <>
      <View style={styles.picker}>
        <Picker {...pickerProps} value={draftValue} onChange={setDraftValue} />
      </View>
      <Button label={t('common.done')} onPress={() => onChange(draftValue)} />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
