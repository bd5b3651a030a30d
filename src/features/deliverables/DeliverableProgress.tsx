import { SegmentedProgress } from '../../ui';
import type { Deliverable } from './deliverableQueries';
import { describeProgress, filterByStatus } from './deliverableText';

const SEGMENT_COLORS = [
  ['accepted', 'statusDone'],
  ['submitted', 'statusReview'],
  ['pending', undefined],
] as const;

export function DeliverableProgress({ deliverables }: { deliverables: readonly Deliverable[] }) {
  const segments = SEGMENT_COLORS.flatMap(([status, color]) =>
    filterByStatus(deliverables, status).map(() => ({ color })),
  );
  return (
    <SegmentedProgress segments={segments} accessibilityLabel={describeProgress(deliverables)} />
  );
}
