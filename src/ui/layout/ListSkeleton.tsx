import { Skeleton, SkeletonRows } from '../display/Skeleton';
import { useContentPadding } from './useContentPadding';

/** The loading state of a screen that shows a list. */
export function ListSkeleton() {
  return (
    <Skeleton style={useContentPadding()}>
      <SkeletonRows />
    </Skeleton>
  );
}
