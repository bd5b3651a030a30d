import type { Schemas } from '../../api/types';

type Item = Schemas['NotificationItem'];

export type ListRow =
  | { type: 'header'; key: 'new' | 'earlier' }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function buildGroup(key: 'new' | 'earlier', items: Item[]): ListRow[] {
  if (items.length === 0) return [];
  const rows = items.map((item, index): ListRow => {
    const isLast = index === items.length - 1;
    return { type: 'item', key: String(item.id), item, isFirst: index === 0, isLast };
  });
  return [{ type: 'header', key }, ...rows];
}

export function buildRows(pages: Schemas['NotificationPage'][]): ListRow[] {
  // An item that was read between two page requests is in both pages. The later copy wins.
  const itemsById = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  const items = [...itemsById.values()].sort((first, second) => second.id - first.id);
  const unreadItems = items.filter((item) => !item.read);
  const readItems = items.filter((item) => item.read);
  return [...buildGroup('new', unreadItems), ...buildGroup('earlier', readItems)];
}
