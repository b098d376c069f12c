import { useEffect } from 'react';

import type { DateTimePickerProps, DateTimePickerService } from '@/services/systemServices';

export type FakeDateTimePicker = DateTimePickerService & {
  /** Returns the props of the open picker, or null when none is open. */
  getOpenPicker(): DateTimePickerProps | null;
};

export function createFakeDateTimePicker(
  presentation: DateTimePickerService['presentation'],
): FakeDateTimePicker {
  let openPicker: DateTimePickerProps | null = null;
  const getOpenPicker = (): DateTimePickerProps | null => openPicker;

  function setOpenPicker(props: DateTimePickerProps | null): void {
    openPicker = props;
  }

  function openDialog(props: DateTimePickerProps): void {
    setOpenPicker({
      ...props,
      onChange(value) {
        setOpenPicker(null);
        props.onChange(value);
      },
    });
  }

  function InlinePicker(props: DateTimePickerProps) {
    useEffect(() => {
      setOpenPicker(props);
      return () => setOpenPicker(null);
    }, [props]);
    return null;
  }

  return presentation === 'dialog'
    ? { presentation, open: openDialog, getOpenPicker }
    : { presentation, Picker: InlinePicker, getOpenPicker };
}
