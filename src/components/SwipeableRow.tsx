import type { LucideIcon } from 'lucide-react-native';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { ToneName } from '@/theme/themes';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeableRowProps {
  /** Closes the row when a recycled list cell receives another item. */
  itemId: string;
  action: { label: string; icon: LucideIcon; tone: ToneName; onPress: () => void };
  /** Spread `accessibilityProps` on the row, to offer the action to screen readers. */
  children: (accessibilityProps: AccessibilityProps) => ReactNode;
}

/** Reveals `action` on a left swipe. */
export function SwipeableRow({ itemId, action, children }: SwipeableRowProps) {
  const { colors, tones } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { icon: Icon, label, tone } = action;

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
    // `reset` leaves the open row's tap gesture enabled, which would cancel each press on the row.
    swipeableRef.current?.close();
  }, [itemId]);

  function runAction(): void {
    swipeableRef.current?.close();
    action.onPress();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={32}
      // A right swipe stays available to iOS's back gesture.
      dragOffsetFromLeftEdge={40}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <Touchable
          onPress={runAction}
          style={[styles.action, { backgroundColor: tones[tone].color }]}
        >
          <Icon size={20} color={colors.onTone} />
          <Text variant="small" color="onTone" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Touchable>
      )}
    >
      {children({
        accessibilityActions: [{ name: label, label }],
        onAccessibilityAction: () => action.onPress(),
      })}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 80,
    paddingHorizontal: spacing.md,
  },
});
