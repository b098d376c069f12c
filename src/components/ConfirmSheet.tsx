import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/tokens';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  /** Also called after `onConfirm`. */
  onClose: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      {props.message ? <Text color="secondary">{props.message}</Text> : null}
      <ConfirmButtons {...props} />
    </Sheet>
  );
}

function ConfirmButtons({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const isConfirmedRef = useRef(false);

  function confirmOnce(): void {
    // The button still receives presses during the sheet's exit animation.
    if (isConfirmedRef.current) return;
    isConfirmedRef.current = true;
    if (isDestructive) system.playHaptic('warning');
    onConfirm();
    onClose();
  }

  return (
    <View style={styles.buttons}>
      <Button
        label={confirmLabel}
        tone={isDestructive ? 'danger' : 'primary'}
        onPress={confirmOnce}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="tinted"
        tone="neutral"
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, paddingTop: spacing.sm },
});
