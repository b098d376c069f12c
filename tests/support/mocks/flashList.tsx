import { Fragment, isValidElement, useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';

function renderSlot(Slot) {
  return Slot && !isValidElement(Slot) ? <Slot /> : Slot;
}

/** Renders every item, because a test has no layout to virtualize by. */
export function FlashList({
  ref,
  data,
  extraData,
  renderItem,
  keyExtractor = (_item, index) => index,
  ListHeaderComponent,
  ListEmptyComponent,
  ListFooterComponent,
  ItemSeparatorComponent,
  ...scrollViewProps
}) {
  useImperativeHandle(ref, () => ({
    scrollToIndex: jest.fn(async () => undefined),
    scrollToOffset: jest.fn(),
    scrollToTop: jest.fn(),
  }));

  return (
    <ScrollView {...scrollViewProps}>
      {renderSlot(ListHeaderComponent)}
      {!data?.length && renderSlot(ListEmptyComponent)}
      {data?.map((item, index) => (
        <Fragment key={keyExtractor(item, index)}>
          {index > 0 && renderSlot(ItemSeparatorComponent)}
          {renderItem({ item, index, extraData, target: 'Cell' })}
        </Fragment>
      ))}
      {renderSlot(ListFooterComponent)}
    </ScrollView>
  );
}
