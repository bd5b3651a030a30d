import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { GroupedCell } from '../display/GroupedList';

interface SheetListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Returns a row, usually a `GroupedItem`; the list draws the group around it. */
  renderItem: (item: Item) => ReactElement;
  emptyView?: ReactElement;
}

/** A virtualized grouped list, as the child of a `tall` `ModalSheet`. */
export function SheetList<Item>({ items, getKey, renderItem, emptyView }: SheetListProps<Item>) {
  return (
    <BottomSheetFlatList<Item>
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <GroupedCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item)}
        </GroupedCell>
      )}
      ListEmptyComponent={emptyView}
      initialNumToRender={15}
      // Each keystroke of a search renders every mounted row, and the default is 21 screens.
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin },
});
