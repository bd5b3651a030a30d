import {
  // eslint-disable-next-line @typescript-eslint/no-restricted-imports
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * Drops a layout event whose `index` is no longer in the list. FlashList removes layouts while it
 * renders shorter data, and throws if such an event follows (Shopify/flash-list#2291).
 */
function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const context = useFlashListContext();

  function reportLayout(event: LayoutChangeEvent) {
    if (context?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={reportLayout} />;
}

type RecyclingListProps<Item> = Omit<FlashListProps<Item>, 'CellRendererComponent'> & {
  ref?: Ref<FlashListRef<Item>>;
};

/** A FlashList whose data can shrink at any time. */
export function RecyclingList<Item>(listProps: RecyclingListProps<Item>) {
  return <FlashList {...listProps} CellRendererComponent={ListCell} />;
}
