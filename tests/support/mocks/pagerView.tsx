import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export function PagerView({ ref, children, onPageSelected }) {
  const selectPage = (position) => onPageSelected?.({ nativeEvent: { position } });
  useImperativeHandle(ref, () => ({ setPage: selectPage, setPageWithoutAnimation: selectPage }));
  return <View>{children}</View>;
}
