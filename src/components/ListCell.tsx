import { useLayoutEffect, useRef } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
}

/**
 * FlashList's `CellRendererComponent`. A layout event can arrive after the list has shrunk, and
 * FlashList throws when the `index` of that event is out of bounds (Shopify/flash-list#2291).
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps) {
  const mountedIndexRef = useRef<number | null>(null);

  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  function reportLayout(event: LayoutChangeEvent): void {
    if (mountedIndexRef.current === index) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={reportLayout} />;
}
