import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';

type PagerViewProps = PropsWithChildren<{
  onPageSelected?: (event: { nativeEvent: { position: number } }) => void;
}>;

/** A class, like the library's, because Animated attaches its scroll event to the instance. */
export class PagerView extends Component<PagerViewProps> {
  setPage = (position: number) => this.props.onPageSelected?.({ nativeEvent: { position } });

  setPageWithoutAnimation = this.setPage;

  render() {
    return <View>{this.props.children}</View>;
  }
}
