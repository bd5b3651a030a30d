import { type ReactNode, useState } from 'react';

import { GroupedItem, type GroupedItemProps } from '../../../ui';
import { requireOnline } from '../../connectivity/requireOnline';

interface PropertyRowProps extends Pick<
  GroupedItemProps,
  'title' | 'icon' | 'valueLeading' | 'valueColor'
> {
  value: string | null;
  placeholder?: string;
  /** Renders the sheet that edits the value. Without it the row is read-only. */
  renderSheet?: (sheetProps: { visible: true; onClose: () => void }) => ReactNode;
}

/** A labelled value of a task, in the task form or on the task's screen. */
export function PropertyRow({
  value,
  valueColor,
  placeholder = 'None',
  renderSheet,
  ...itemProps
}: PropertyRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <GroupedItem
        {...itemProps}
        variant="property"
        value={value ?? placeholder}
        valueColor={value === null ? 'foregroundLow' : valueColor}
        accessibilityLabel={`${itemProps.title}, ${value ?? placeholder}`}
        chevron={!!renderSheet}
        onPress={renderSheet && requireOnline(() => setIsSheetOpen(true))}
      />
      {isSheetOpen && renderSheet?.({ visible: true, onClose: () => setIsSheetOpen(false) })}
    </>
  );
}
