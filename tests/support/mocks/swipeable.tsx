import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Shows its right actions only after `swipeLeft`. */
export function Swipeable({ ref, children, renderRightActions, enabled = true }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeRow = () => setIsOpen(false);
  useImperativeHandle(ref, () => ({ close: closeRow, reset: closeRow }));

  return (
    <View onSwipeLeft={() => setIsOpen(enabled)}>
      {children}
      {isOpen && renderRightActions?.()}
    </View>
  );
}
