import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { createSearchMatcher, normalizeSearchText } from '../../lib/search';
import { SearchField } from '../controls/SearchField';
import { GroupedItem, type GroupedItemProps } from '../display/GroupedItem';
import { GroupedList } from '../display/GroupedList';
import { PlaceholderView } from '../display/PlaceholderView';
import { Icon } from '../foundation/Icon';
import type { Option } from '../foundation/types';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';
import { SheetList } from './SheetList';

const MAX_SHORT_LIST_LENGTH = 15;

type OptionValue = string | number | null;

export type SheetOption<Value> = Option<Value> &
  Pick<GroupedItemProps, 'subtitle' | 'leading' | 'disabled'>;

interface OptionsSheetProps<Value> extends Pick<
  ModalSheetProps,
  'visible' | 'onClose' | 'title' | 'subtitle'
> {
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  /** Called after `onClose`, and only for an option other than `value`. */
  onChange: (value: Value) => void;
}

/** A single choice. Choosing an option closes the sheet. A long list gets a search field. */
export function OptionsSheet<Value extends OptionValue>(props: OptionsSheetProps<Value>) {
  // Mounting on each opening clears the search.
  return props.visible ? <OpenOptionsSheet {...props} /> : null;
}

function OpenOptionsSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionsSheetProps<Value>) {
  const [query, setQuery] = useState('');

  function renderOption({ value: optionValue, label, ...itemProps }: SheetOption<Value>) {
    return (
      <GroupedItem
        key={String(optionValue)}
        {...itemProps}
        title={label}
        role="radio"
        checked={optionValue === value}
        trailing={optionValue === value && <Icon icon={Check} color="selection" />}
        onPress={() => {
          sheetProps.onClose();
          if (optionValue !== value) onChange(optionValue);
        }}
      />
    );
  }

  if (options.length <= MAX_SHORT_LIST_LENGTH) {
    return (
      <ModalSheet {...sheetProps}>
        <GroupedList>{options.map(renderOption)}</GroupedList>
      </ModalSheet>
    );
  }
  const matchesQuery = createSearchMatcher(query);
  return (
    <ModalSheet
      {...sheetProps}
      tall
      header={<SearchField placeholder="Search" value={query} onChangeText={setQuery} />}
    >
      <SheetList
        items={options.filter(({ label }) => matchesQuery(normalizeSearchText(label)))}
        getKey={(option) => String(option.value)}
        renderItem={renderOption}
        emptyView={<PlaceholderView icon={SearchX} title="Nothing matches" />}
      />
    </ModalSheet>
  );
}
