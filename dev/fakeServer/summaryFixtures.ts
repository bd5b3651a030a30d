import type { Schemas } from '../../src/api/types';

export const DOCUMENT_ID = 'document-brief';

export function buildSummaryItem(text: string, page: number | null = null): Schemas['SummaryItem'] {
  const quote = page === null ? null : `The brief says: ${text}`;
  return { text, page, quote, contextBefore: null, contextAfter: null };
}

export function buildPhase(name: string, order: number): Schemas['Phase'] {
  const { text, ...citation } = buildSummaryItem(name, 10);
  return { ...citation, name: text, order, startDate: null, endDate: null };
}

export function buildSummary(
  overrides: Partial<Schemas['ProjectSummary']> = {},
): Schemas['ProjectSummary'] {
  return {
    title: 'Riverside Bike Share',
    titleCitation: null,
    scope: 'Pilot a docked bike-share service.',
    scopeCitation: null,
    goals: [buildSummaryItem('Reach 500 riders', 2), buildSummaryItem('Unlock in 5 seconds', 3)],
    deliverables: [buildSummaryItem('Rider app', 4), buildSummaryItem('Pilot report', 5)],
    risks: [],
    phases: ['Discovery', 'Build', 'Pilot'].map(buildPhase),
    deadline: null,
    deadlineCitation: null,
    ...overrides,
  };
}

/** A document with a summary if `status` is `done`, the default. */
export function buildDocument(
  overrides: Partial<Schemas['DocumentDetail']> = {},
): Schemas['DocumentDetail'] {
  const summary = (overrides.status ?? 'done') === 'done' ? buildSummary() : null;
  return {
    id: DOCUMENT_ID,
    fileName: 'brief.pdf',
    sizeBytes: 2_500_000,
    pages: 12,
    pagesWithoutText: [],
    status: 'done',
    stage: null,
    error: null,
    title: summary?.title ?? null,
    summary,
    createdAt: '2027-03-01T09:00:00Z',
    ...overrides,
  };
}
