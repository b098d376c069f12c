import { useEffect, useRef, type RefObject } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getWeekBottomOffset } from '@/components/MonthCalendar';

/** The screen's header, the sheet's handle and a margin above it. */
const RESERVED_HEIGHT = 64 + 20 + 8;

/** Scrolls the calendar, which is at the top of the returned ScrollView, until `date` is above the sheet. */
export function useRevealDate(
  date: string | null,
  sheetHeight: number,
): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const windowHeight = useWindowDimensions().height;
  const visibleHeight = windowHeight - useSafeAreaInsets().top - RESERVED_HEIGHT - sheetHeight;
  const offset = date === null ? null : Math.max(0, getWeekBottomOffset(date) - visibleHeight);

  useEffect(() => {
    if (offset !== null) scrollRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  return scrollRef;
}
