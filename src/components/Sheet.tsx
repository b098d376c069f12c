import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { SheetBackground, SheetHandle, SheetModalContainer, SheetScrim } from './SheetOverlay';
import { useModalAccessibility } from './SheetProvider';
import { Text } from './Text';
import { IsInSheetContext } from './TextInput';

const FULL_SNAP_POINTS = ['100%'];
/** At a large text size, a non-modal sheet would otherwise cover the screen that must stay usable. */
const MAX_NON_MODAL_HEIGHT_RATIO = 0.6;

export interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, the scrim, a swipe down, Android's back button and a screen change. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** `content` fits and scrolls the children; `full` gives the screen's height to a list. */
  height?: 'content' | 'full';
  /** When false, the screen behind the sheet stays usable. */
  isModal?: boolean;
  canSwipeDown?: boolean;
  /** Reports the height of a `content` sheet, so that the screen behind it can stay clear of it. */
  onContentHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The children render outside the navigator, so they have no navigation context. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  // BottomSheetModal animates out with its last content when it is unmounted.
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  height = 'content',
  isModal = true,
  canSwipeDown = true,
  onContentHeightChange,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isLargeText = useIsLargeText();
  const maxHeight = isLargeText && !isModal ? windowHeight * MAX_NON_MODAL_HEIGHT_RATIO : undefined;
  const modalRef = useRef<BottomSheetModal>(null);
  // A change of `enableContentPanningGesture` remounts the content, which closes the keyboard.
  const [isContentDraggable] = useState(canSwipeDown);
  const navigation = use(NavigationContext);
  const requestClose = useCloseRequest(onClose);
  useModalAccessibility(isModal);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // Without `dismiss`, a scrim press or a keyboard event interrupts the exit animation, and the
    // sheet stays mounted without an owner that can close it.
    return () => modal?.dismiss();
  }, []);

  // A link or a notification can open another screen, which the sheet would cover.
  useEffect(() => {
    if (isModal) return navigation?.addListener('blur', requestClose);
  }, [isModal, navigation, requestClose]);

  const renderScrim = useCallback(
    (props: BottomSheetBackdropProps) => <SheetScrim {...props} onPress={requestClose} />,
    [requestClose],
  );

  // VoiceOver's escape gesture goes to native ancestors, so the view must not be flattened.
  const escapeProps = { collapsable: false, onAccessibilityEscape: requestClose };
  const contentStyle = [styles.content, { paddingBottom: insets.bottom + spacing.lg }];
  const content = (
    <IsInSheetContext value>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="tinted"
          tone="neutral"
          onPress={requestClose}
        />
      </View>
      {children}
    </IsInSheetContext>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={requestClose}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      enableDynamicSizing={height === 'content'}
      maxDynamicContentSize={maxHeight}
      snapPoints={height === 'full' ? FULL_SNAP_POINTS : undefined}
      enablePanDownToClose={canSwipeDown}
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      backdropComponent={isModal ? renderScrim : undefined}
      containerComponent={isModal ? SheetModalContainer : undefined}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {height === 'full' ? (
        <View {...escapeProps} style={[contentStyle, styles.full]}>
          {content}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            {...escapeProps}
            style={contentStyle}
            onLayout={(event) =>
              onContentHeightChange?.(
                Math.min(event.nativeEvent.layout.height, maxHeight ?? Infinity),
              )
            }
          >
            {content}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

/**
 * Binds Android's back button to `onClose`, and returns a stable function that calls `onClose`
 * until unmount. The library's `onDismiss` also fires after the exit animation, when the owner may
 * have opened the sheet again.
 */
function useCloseRequest(onClose: () => void): () => void {
  const onCloseRef = useRef<(() => void) | null>(null);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  return requestClose;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: 20 },
  full: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
