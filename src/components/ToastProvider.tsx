import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { spacing } from '@/theme/tokens';

import { ERROR_TOASTER_ID } from './toasts';

// Both values exclude the bottom safe-area inset.
const TAB_BAR_HEIGHT = 62;
/** Clears the two buttons of a confirmation sheet. */
const MIN_BOTTOM_OFFSET = 136;

interface Footer {
  height: number;
  isAboveTabBar: boolean;
}

const NO_FOOTER: Footer = { height: 0, isAboveTabBar: false };

const SetFooterContext = createContext<((footer: Footer) => void) | null>(null);

/**
 * Errors appear at the top, where the keyboard cannot cover them; Undo is near the thumb. On iOS,
 * the default `fullWindowOverlay` is modal: VoiceOver could reach nothing else while a toast shows.
 */
export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [footer, setFooter] = useState(NO_FOOTER);
  const footerBottom = footer.isAboveTabBar ? insets.bottom + TAB_BAR_HEIGHT : 0;
  const footerTop = footerBottom + footer.height;

  return (
    <>
      <SetFooterContext value={setFooter}>{children}</SetFooterContext>
      <Toaster
        position="bottom-center"
        offset={Math.max(insets.bottom + MIN_BOTTOM_OFFSET, footerTop + spacing.sm)}
        swipeToDismissDirection="left"
        fullWindowOverlay={false}
      />
      <Toaster id={ERROR_TOASTER_ID} position="top-center" fullWindowOverlay={false} />
    </>
  );
}

/** Positions the bottom toasts above a footer of `height` while the caller's screen is focused. */
export function useToastOffset(height: number): void {
  const setFooter = use(SetFooterContext);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || height === 0) return;
    setFooter?.({ height, isAboveTabBar });
    return () => setFooter?.(NO_FOOTER);
  }, [height, isAboveTabBar, isFocused, setFooter]);
}
