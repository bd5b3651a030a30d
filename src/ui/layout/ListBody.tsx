import { FlatList, type FlatListProps, type ScrollViewProps } from 'react-native';

import { ScrollBody } from './ScrollBody';

function renderScrollBody(scrollViewProps: ScrollViewProps) {
  return <ScrollBody {...scrollViewProps} />;
}

/**
 * A virtualized `ScrollBody` for rows that hold inputs. FlashList would recycle a focused input
 * for another row's item.
 */
export function ListBody<Item>(listProps: FlatListProps<Item>) {
  return (
    <FlatList
      renderScrollComponent={renderScrollBody}
      windowSize={5}
      // On Android, detaching a clipped row takes the focus from its input.
      removeClippedSubviews={false}
      {...listProps}
    />
  );
}
