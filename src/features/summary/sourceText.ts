import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';

/** "2", "2 and 5" or "2–4, 7 and 9", for ascending `pages`. */
export function formatPageNumbers(pages: number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const page of pages) {
    const range = ranges.at(-1);
    if (range?.last === page - 1) range.last = page;
    else ranges.push({ first: page, last: page });
  }
  const labels = ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`));
  const lastLabel = String(labels.pop());
  return labels.length > 0 ? `${labels.join(', ')} and ${lastLabel}` : lastLabel;
}

export function describePagesWithoutText(pages: number[]): string {
  return pages.length === 1
    ? `Page ${pages[0]} has no text to read, so nothing here comes from it.`
    : `Pages ${formatPageNumbers(pages)} have no text to read, so nothing here comes from them.`;
}

/** "brief.pdf · 12 pages" */
export function describeSource({ fileName, pages }: Schemas['SummarySource']): string {
  return pages === null ? fileName : `${fileName} · ${formatCount(pages, 'page')}`;
}
