import { ScrollBody, Skeleton, SkeletonRows } from '../../ui';

export function GitHubSkeleton() {
  return (
    <ScrollBody>
      <Skeleton>
        <SkeletonRows />
      </Skeleton>
    </ScrollBody>
  );
}
