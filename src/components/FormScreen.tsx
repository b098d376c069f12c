import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme/tokens';

import { Button } from './Button';
import { DiscardSheet } from './DiscardSheet';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { useBottomInset } from './useBottomInset';

interface FormScreenProps {
  title: string;
  action?: ReactNode;
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  /** While true, leaving the screen asks for confirmation. */
  isDirty: boolean;
  /** Set to true after a save or delete: the screen then goes back without confirmation. */
  isFinished?: boolean;
  /** Pinned above the submit button, such as the reason that a save failed. */
  notice?: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  title,
  action,
  submitLabel,
  onSubmit,
  isSubmitting = false,
  isSubmitDisabled,
  isDirty,
  isFinished = false,
  notice,
  children,
}: FormScreenProps) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <Screen title={title} action={action} body="fixed">
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottomInset + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {notice}
          <Button
            label={submitLabel}
            onPress={onSubmit}
            isLoading={isSubmitting || isFinished}
            isDisabled={isSubmitDisabled}
          />
        </ScreenFooter>
      </KeyboardStickyView>
      <DiscardSheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
